"""Passcode sign-in, sessions and the access dependencies of all routes."""
