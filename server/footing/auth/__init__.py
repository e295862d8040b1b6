"""Sign-up, sign-in and revocable sessions."""
