# Shorter than the app's 15-second timeout, so that the app receives a 503 for a stalled vendor.
REQUEST_TIMEOUT_SECONDS = 5
