"""Scoring and storing the stage assessment."""
