"""The server runs in the test process here, so that its intervals can be shortened."""

import asyncio
from socket import create_server

import pytest
import uvicorn
from httpx import AsyncClient

from fillgate.events import service
from tests.events.sockets import connect_socket, open_subscribed_socket, receive_close_code, receive_message


@pytest.fixture
async def server(app, monkeypatch):
    monkeypatch.setattr(service, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    uvicorn_server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(uvicorn_server.serve([listener]))
        async with AsyncClient(base_url=f"http://127.0.0.1:{listener.getsockname()[1]}", trust_env=False) as client:
            yield client
        uvicorn_server.should_exit = True
        await server_task


async def test_missing_token_closes_socket(server, monkeypatch):
    monkeypatch.setattr(service, "TOKEN_TIMEOUT_SECONDS", 0)

    async with connect_socket(server) as socket:
        assert await receive_close_code(socket) == 4408


async def test_idle_socket_receives_heartbeat(server, token):
    async with open_subscribed_socket(server, token) as socket:
        message = await receive_message(socket)
        while "topic" in message:
            message = await receive_message(socket)

    assert message == {"type": "heartbeat"}


async def test_heartbeat_detects_unpublished_access_change(server, token, factory, filler):
    async with open_subscribed_socket(server, token) as socket:
        await factory.update_row(filler, status="disabled")

        assert await receive_close_code(socket) == 4403
