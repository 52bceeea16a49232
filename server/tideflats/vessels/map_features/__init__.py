"""Berths, anchorages and halls on the map."""
