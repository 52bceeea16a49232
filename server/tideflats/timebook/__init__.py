"""Encrypted backup of timebooks."""
