"""What needs an editor's attention, gathered from the other features."""
