class InMemoryPushSender:
    """Stands in for the phone platforms' gateways."""
