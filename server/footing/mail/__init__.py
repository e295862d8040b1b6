"""The e-mails that the server sends about an account."""
