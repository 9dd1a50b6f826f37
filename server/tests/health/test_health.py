import pytest

from tests.support.live_server import start_live_server
from tests.support.outages import reserve_unavailable_port


async def test_health_reports_both_services_without_token(anonymous_client):
    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": "ok", "redis": "ok"})


@pytest.mark.parametrize("failure", ["refused", "stalled"])
async def test_health_is_200_without_redis(settings, failure):
    with reserve_unavailable_port(failure) as port:
        async with start_live_server(settings, redis_url=f"redis://127.0.0.1:{port}") as server:
            response = await server.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": "ok", "redis": "unavailable"})


async def test_health_is_503_without_database(settings):
    with reserve_unavailable_port("refused") as port:
        async with start_live_server(settings, database_url=f"postgresql://127.0.0.1:{port}") as server:
            response = await server.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
