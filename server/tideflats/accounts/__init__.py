"""Users, their profile and the editor flag."""
