"""Pulling changes, pushing mutations and notifying connected apps."""
