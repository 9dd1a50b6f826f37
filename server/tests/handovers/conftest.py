from uuid import uuid4

import pytest


@pytest.fixture
def begin_count(admin_client):
    """Return a function that builds the request for an exact count of the only pending handover."""

    async def build_handover_request(**values):
        [pending] = (await admin_client.get("/cash-handovers/pending")).json()["items"]
        body = {field: pending[field] for field in ("locationId", "fillerId", "countMarker", "expectedMinor")}
        return body | {"clientKey": str(uuid4()), "cashCountedMinor": pending["expectedMinor"]} | values

    return build_handover_request


@pytest.fixture
def record_handover(admin_client, begin_count):
    async def post_handover(**values):
        return (await admin_client.post("/cash-handovers", json=await begin_count(**values))).raise_for_status().json()

    return post_handover


@pytest.fixture
def void_fill(admin_client):
    """Return a function that voids `fill`, with a replacement if `quantity_kg` is given."""

    async def post_void(fill, quantity_kg=None, payment_type="cash"):
        body = {"reason": "Mistyped"}
        if quantity_kg is not None:
            body["replacement"] = {"quantityKg": quantity_kg, "paymentType": payment_type}
        (await admin_client.post(f"/fills/{fill.id}/void", json=body)).raise_for_status()

    return post_void
