"""Dispatch boards: publishing, comparison and cached reads."""
