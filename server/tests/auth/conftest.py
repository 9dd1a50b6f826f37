import secrets

import pytest

from fillgate.auth.passwords import hash_password


@pytest.fixture(scope="session")
def password():
    return secrets.token_urlsafe()


@pytest.fixture(scope="session")
async def password_hash(password):
    return await hash_password(password)


@pytest.fixture
async def user(factory, password_hash):
    return await factory.create_user(name="Chidinma Okwuosa", email="filler@example.com", password_hash=password_hash)


@pytest.fixture
def sign_in(anonymous_client, user):
    return lambda password, email=user.email: anonymous_client.post(
        "/auth/login", json={"email": email, "password": password}
    )


@pytest.fixture
def request_code(anonymous_client, user):
    return lambda email=user.email: anonymous_client.post("/auth/code/request", json={"email": email})


@pytest.fixture
def verify_code(anonymous_client, user):
    return lambda code, email=user.email: anonymous_client.post(
        "/auth/code/verify", json={"email": email, "code": code}
    )


@pytest.fixture
async def code(mail_server, anonymous_client, user):
    return await mail_server.request_code(anonymous_client, user.email)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
