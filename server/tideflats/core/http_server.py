"""The uvicorn configuration of every entry point."""

import gc

import uvicorn
from fastapi import FastAPI

GRACEFUL_SHUTDOWN_SECONDS = 15
# Longer than a reverse proxy's usual idle timeout, so the proxy closes first.
KEEP_ALIVE_SECONDS = 75


def create_http_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        # Events are about 100 bytes, and a compressor costs memory for every socket.
        ws_per_message_deflate=False,
        ws_max_size=64 * 1024,
    )
    return uvicorn.Server(config)


def run_http_server(app: FastAPI, host: str, port: int) -> None:
    """Serve `app` as this process's only work, until a signal stops it."""
    # Loading the app leaves about 250,000 permanent objects. Scanning them would stall every
    # request for over 100 ms in each full garbage collection, which any large upload triggers.
    gc.freeze()
    create_http_server(app, host, port).run()
