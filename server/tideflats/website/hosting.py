from fastapi import FastAPI


def mount_website(app: FastAPI) -> None:
    """Called after all API routers are included."""
