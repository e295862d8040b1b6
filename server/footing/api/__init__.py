"""HTTP infrastructure that every feature shares: blueprints, fields, errors and OpenAPI."""
