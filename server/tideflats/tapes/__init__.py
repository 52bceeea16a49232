"""Hotline recordings and transcripts."""
