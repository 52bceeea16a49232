"""Serves the companion website's build."""
