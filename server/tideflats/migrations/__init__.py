"""Alembic migrations. They are inside the package so that the wheel can run them."""
