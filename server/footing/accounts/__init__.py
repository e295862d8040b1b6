"""Changing an account's credentials, and deleting the account."""
