"""Development tooling. The production server imports nothing from this package."""
