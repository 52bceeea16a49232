"""Deletion of an account and its records."""
