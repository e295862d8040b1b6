"""Weekly habits."""
