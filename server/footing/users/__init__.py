"""The user record and the access rules derived from its dates."""
