import pytest


@pytest.fixture
def invite_user(admin_client, location):
    """Return a function that creates a Filler through the API and returns the user's path."""

    async def create_invited_user(**values):
        body = {"name": "Ada Obi", "email": "ada@example.com", "role": "filler", "locationIds": [str(location.id)]}
        response = (await admin_client.post("/users", json=body | values)).raise_for_status()
        return f"/users/{response.json()['id']}"

    return create_invited_user
