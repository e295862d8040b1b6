"""Setting a new password with an e-mailed code."""
