import asyncio
from contextlib import AsyncExitStack

import pytest

from fillgate.core.events import EVENT_CHANNEL
from tests.events.sockets import (
    allow_vehicle,
    build_headers,
    connect_socket,
    open_subscribed_socket,
    receive_close_code,
    receive_event,
    receive_message,
)
from tests.support.live_server import start_live_server


@pytest.fixture
async def socket(server, token):
    async with open_subscribed_socket(server, token) as subscribed_socket:
        yield subscribed_socket


async def test_first_message_confirms_subscription(server, token):
    async with connect_socket(server) as socket:
        await socket.send(token)

        assert await receive_message(socket) == {"type": "subscribed", "heartbeatIntervalSeconds": 20}


@pytest.mark.parametrize("message", ["not-a-token", "", "jeton-é", b"\x00\xff"])
async def test_invalid_first_message_closes_socket(server, message):
    async with connect_socket(server) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_allow_on_another_process_reaches_only_fillers_of_its_location(
    server, socket, settings, factory, location
):
    other_location = await factory.create_location()
    other_token = await factory.create_token(await factory.create_user(locations=[other_location]))

    async with start_live_server(settings) as gate_server, open_subscribed_socket(server, other_token) as other_socket:
        await allow_vehicle(gate_server, factory, location)
        event = await receive_event(socket, "gate_entry")
        # Events are ordered, so a leaked event would precede this one.
        await allow_vehicle(gate_server, factory, other_location)
        first_other_event = await receive_event(other_socket, "gate_entry")

    assert event == {"topic": "gate_entry", "locationId": str(location.id)}
    assert first_other_event["locationId"] == str(other_location.id)


async def test_sign_out_closes_socket(server, socket, token):
    await server.post("/auth/logout", headers=build_headers(token))

    assert await receive_close_code(socket) == 4401


async def test_sign_out_on_another_device_keeps_socket_open(server, socket, factory, filler, location):
    await server.post("/auth/logout", headers=build_headers(await factory.create_token(filler)))

    await allow_vehicle(server, factory, location)

    assert (await receive_event(socket, "gate_entry"))["locationId"] == str(location.id)


async def test_disabling_user_closes_socket(socket, admin_client, filler):
    (await admin_client.post(f"/users/{filler.id}/disable")).raise_for_status()

    assert await receive_close_code(socket) == 4403


async def test_role_change_closes_socket(socket, admin_client, filler):
    (await admin_client.patch(f"/users/{filler.id}", json={"role": "entry"})).raise_for_status()

    assert await receive_close_code(socket) == 4409


async def test_location_change_closes_socket(socket, admin_client, factory, filler):
    body = {"locationIds": [str((await factory.create_location()).id)]}

    (await admin_client.patch(f"/users/{filler.id}", json=body)).raise_for_status()

    assert await receive_close_code(socket) == 4409


async def test_sockets_can_outnumber_database_connections(app, server, token, factory, location):
    socket_count = 3 * app.state.read_session_factory.kw["bind"].pool.size()
    async with AsyncExitStack() as stack:
        sockets = [await stack.enter_async_context(open_subscribed_socket(server, token)) for _ in range(socket_count)]

        await allow_vehicle(server, factory, location)
        events = await asyncio.gather(*(receive_event(socket, "gate_entry") for socket in sockets))

    assert {event["locationId"] for event in events} == {str(location.id)}


async def test_unknown_topic_does_not_stop_delivery(app, server, socket, factory, location):
    await app.state.redis.publish(EVENT_CHANNEL, '{"topic": "unknown", "locationId": null}')

    await allow_vehicle(server, factory, location)

    assert (await receive_event(socket, "gate_entry"))["locationId"] == str(location.id)
