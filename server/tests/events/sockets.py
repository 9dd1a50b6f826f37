"""Redis channels are shared by concurrent test runs, so tests assert only on events with their own ids."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 10


def connect_socket(server):
    return connect(str(server.base_url.copy_with(scheme="ws", path="/events")), proxy=None, max_queue=None)


@asynccontextmanager
async def open_subscribed_socket(server, token):
    async with connect_socket(server) as socket:
        await socket.send(token)
        assert (await receive_message(socket))["type"] == "subscribed"
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_event(socket, topic):
    """Return the next event of `topic`."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            message = await receive_message(socket)
            if message.get("topic") == topic:
                return message


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def allow_vehicle(server, factory, location):
    token = await factory.create_token(await factory.create_user(role="entry", locations=[location]))
    body = {
        "vehicleId": str((await factory.create_vehicle()).id),
        "locationId": str(location.id),
        "decision": "allowed",
    }
    response = await server.post("/gate-entries", json=body, headers=build_headers(token))
    return response.raise_for_status().json()
