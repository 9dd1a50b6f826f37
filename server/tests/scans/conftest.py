import pytest


@pytest.fixture
def scan_tag(location):
    """Return a function that scans `code` at the default location and returns the response body."""

    async def get_scan(client, code):
        response = await client.get("/scans/vehicle", params={"scannedCode": code, "locationId": str(location.id)})
        return response.json()

    return get_scan


@pytest.fixture
def scan_vehicle(scan_tag):
    return lambda client, vehicle: scan_tag(client, f"VT:{vehicle.tag_id}")
