"""Push registrations, the outbox and delivery."""
