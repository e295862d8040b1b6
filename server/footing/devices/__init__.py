"""The push tokens of signed-in devices."""
