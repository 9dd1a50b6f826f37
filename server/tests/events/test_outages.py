import secrets
from uuid import UUID

import pytest
from redis.asyncio import Redis

from fillgate.auth.passwords import hash_password
from fillgate.core.events import EVENT_CHANNEL
from fillgate.events import broadcaster
from fillgate.gate.models import GateEntry
from tests.events.sockets import (
    allow_vehicle,
    build_headers,
    connect_socket,
    open_subscribed_socket,
    receive_close_code,
    receive_event,
)
from tests.support.live_server import start_live_server
from tests.support.outages import RedisProxy, reserve_unavailable_port


@pytest.mark.parametrize("failure", ["refused", "stalled"])
async def test_sign_in_gate_and_fill_succeed_without_redis(settings, factory, location, failure):
    password = secrets.token_urlsafe()
    filler = await factory.create_user(password_hash=await hash_password(password))

    with reserve_unavailable_port(failure) as port:
        async with start_live_server(settings, redis_url=f"redis://127.0.0.1:{port}") as server:
            sign_in = await server.post("/auth/login", json={"email": filler.email, "password": password})
            entry = await allow_vehicle(server, factory, location)
            body = await factory.build_fill_request(gate_entry=await factory.get_row(GateEntry, UUID(entry["id"])))
            response = await server.post("/fills", json=body, headers=build_headers(sign_in.json()["token"]))

    assert response.status_code == 201


@pytest.mark.parametrize(("setting", "scheme"), [("redis_url", "redis"), ("database_url", "postgresql")])
async def test_new_socket_closes_while_service_is_unavailable(settings, token, setting, scheme):
    with reserve_unavailable_port("refused") as port:
        overrides = {setting: f"{scheme}://127.0.0.1:{port}"}
        async with start_live_server(settings, **overrides) as server, connect_socket(server) as socket:
            await socket.send(token)

            assert await receive_close_code(socket) == 4503


async def test_socket_closes_on_redis_outage_and_events_resume_afterwards(settings, token, factory, location):
    async with RedisProxy(settings.redis_url) as proxy, start_live_server(settings, redis_url=proxy.url) as server:
        async with open_subscribed_socket(server, token) as socket:
            proxy.stop_forwarding()

            assert await receive_close_code(socket) == 4503

        proxy.start_forwarding()
        async with open_subscribed_socket(server, token) as socket:
            await allow_vehicle(server, factory, location)

            assert (await receive_event(socket, "gate_entry"))["locationId"] == str(location.id)


async def test_subscriber_detects_stalled_connection(monkeypatch):
    monkeypatch.setattr(broadcaster, "PING_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(broadcaster, "REDIS_TIMEOUT_SECONDS", 0.01)
    with reserve_unavailable_port("stalled") as port:
        # Without a library name and version, the client sends no handshake that needs an answer.
        redis = Redis(host="127.0.0.1", port=port, lib_name=None, lib_version=None)
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(EVENT_CHANNEL)

            with pytest.raises(TimeoutError, match="did not answer PING"):
                await broadcaster.receive_message(pubsub)
