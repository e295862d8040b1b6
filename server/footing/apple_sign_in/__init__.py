"""Accounts that sign in with Apple."""
