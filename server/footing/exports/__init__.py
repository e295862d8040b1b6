"""Downloadable copies of a user's data."""
