"""The Footing server. `footing.app.create_app` builds the application."""
