"""The public web pages: privacy, terms and account deletion."""
