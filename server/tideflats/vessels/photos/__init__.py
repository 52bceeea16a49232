"""Members' photos of ships."""
