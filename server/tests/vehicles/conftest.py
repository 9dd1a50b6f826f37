from uuid import uuid4

import pytest


@pytest.fixture
def build_registration(location):
    """Return a function that builds a valid `POST /vehicles` body with a new `clientKey` and an unseen tag."""

    def build_body(**fields):
        return {
            "clientKey": str(uuid4()),
            "tagCode": f"VT:{uuid4()}",
            "locationId": str(location.id),
            "regNumber": "ABC-123",
            "ownerName": "Ada Obi",
            "ownerPhone": "08000000142",
            "type": "car",
            "makeModel": "Toyota Corolla",
            "cylinderKg": "14",
        } | fields

    return build_body
