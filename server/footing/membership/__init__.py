"""Store subscriptions and the entitlement that they grant."""
