"""Demo accounts with generated history, for the dev panel and for screenshots."""
