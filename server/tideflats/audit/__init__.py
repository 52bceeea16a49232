"""The log of which editor changed what."""
