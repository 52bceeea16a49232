"""Spins, the lift list, clerk earnings and the watch list."""
