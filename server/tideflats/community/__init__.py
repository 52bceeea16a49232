"""Posts, replies and moderation."""
