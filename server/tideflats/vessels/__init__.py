"""Ships, their calls, positions and photos, and map features."""
