"""Who runs this deployment, for the privacy page."""
