"""API processes on loopback, for tests that need WebSockets or more than one process."""

import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager

from httpx import AsyncClient

PROCESS_TIMEOUT_SECONDS = 60


def build_environment(settings, overrides):
    values = settings.model_dump(mode="json", exclude_none=True) | {
        "secret_key": settings.secret_key.get_secret_value()
    }
    return os.environ | {name.upper(): str(value) for name, value in (values | overrides).items()}


def start_uvicorn(environment):
    """Return the process and its port. The port is already bound, so a request waits until start-up completes."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # uvicorn treats an inherited descriptor as a Unix socket and does not set this option.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        options = ["--factory", "fillgate.main:create_app", "--fd", str(listener.fileno()), "--log-level", "warning"]
        command = [sys.executable, "-m", "uvicorn", *options]
        return subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]), listener.getsockname()[1]


@asynccontextmanager
async def start_live_server(settings, **overrides):
    """Yield an anonymous client of a new API process. Keyword arguments override `settings`."""
    process, port = start_uvicorn(build_environment(settings, overrides))
    try:
        async with AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
            await client.get("/health", timeout=PROCESS_TIMEOUT_SECONDS)
            yield client
        process.terminate()
        process.wait(PROCESS_TIMEOUT_SECONDS)
    finally:
        process.kill()
        process.wait()
