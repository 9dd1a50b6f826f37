async def test_unknown_path_returns_error_body(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_unknown_body_field_is_a_field_error(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={"email": "a@example.com", "password": "x", "role": 1})

    assert list(response.json()["fieldErrors"]) == ["role"]


async def test_malformed_json_fails_validation(anonymous_client):
    response = await anonymous_client.post(
        "/auth/login", content=b"\xff{", headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_json_syntax_error_is_attributed_to_the_body(anonymous_client):
    response = await anonymous_client.post(
        "/auth/login", content=b'{"email":', headers={"Content-Type": "application/json"}
    )

    assert list(response.json()["fieldErrors"]) == ["body"]


async def test_oversized_body_names_the_limit(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={"email": "x" * 70_000})

    assert response.status_code == 413
    assert response.json() == {"code": "payload_too_large", "message": "request body exceeds the limit of 65536 bytes"}


async def test_oversized_chunked_body_is_refused(anonymous_client):
    async def generate_chunks():
        for _ in range(70):
            yield b" " * 1000

    response = await anonymous_client.post("/auth/login", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
