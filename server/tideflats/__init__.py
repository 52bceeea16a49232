"""The Tideflats server."""
