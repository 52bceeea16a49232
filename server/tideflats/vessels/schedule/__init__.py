"""The editors' upload of the ship schedule."""
