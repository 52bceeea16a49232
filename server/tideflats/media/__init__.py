"""Serves uploaded files through signed URLs."""
