"""Manual wins and the wins that other features create."""
