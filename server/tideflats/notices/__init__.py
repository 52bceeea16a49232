"""Alerts, announcements and tides."""
