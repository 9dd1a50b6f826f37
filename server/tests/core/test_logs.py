import io
import json
import logging

import pytest


@pytest.fixture
def log_stream(app, monkeypatch):
    [handler] = logging.getLogger("fillgate").handlers
    monkeypatch.setattr(handler, "stream", io.StringIO())
    return handler.stream


async def test_request_is_logged_as_json(admin_client, log_stream):
    await admin_client.get("/users")

    assert json.loads(log_stream.getvalue()).items() >= {"method": "GET", "path": "/users", "status": 200}.items()


async def test_response_carries_the_logged_request_id(anonymous_client, log_stream):
    response = await anonymous_client.get("/me")

    assert response.headers["X-Request-ID"] == json.loads(log_stream.getvalue())["request_id"]


async def test_log_omits_query_string_headers_and_body(anonymous_client, log_stream):
    await anonymous_client.post(
        "/auth/login?q=sensitive",
        headers={"Authorization": "Bearer sensitive"},
        json={"email": "sensitive@example.com", "password": "sensitive"},
    )

    assert "/auth/login" in log_stream.getvalue()
    assert "sensitive" not in log_stream.getvalue()
