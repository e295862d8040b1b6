"""Each user's lesson order, unlock schedule and progress."""
