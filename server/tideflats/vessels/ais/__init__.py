"""Reads AIS receivers and stores what they hear."""
