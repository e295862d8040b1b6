"""Daily check-ins."""
