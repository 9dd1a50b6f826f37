from uuid import uuid4

import pytest


@pytest.fixture
async def vehicle(factory):
    return await factory.create_vehicle()


@pytest.fixture
def allow_body(vehicle, location):
    return {
        "clientKey": str(uuid4()),
        "vehicleId": str(vehicle.id),
        "locationId": str(location.id),
        "decision": "allowed",
    }


@pytest.fixture
def reject_body(allow_body):
    return allow_body | {"decision": "rejected", "reason": "Plate does not match"}
