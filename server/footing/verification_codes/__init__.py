"""Single-use codes that prove control of an account's e-mail address."""
