import asyncio

import pytest

from fillgate.audit.models import AuditLog
from fillgate.vehicles.models import VehiclePhoto
from tests.support.images import build_image, open_image, upload_photo

MEGABYTE = 1024 * 1024


@pytest.fixture
async def vehicle(factory):
    return await factory.create_vehicle(status="pending")


@pytest.fixture
async def photo_url(registrar_client, vehicle):
    response = await upload_photo(registrar_client, vehicle, build_image(size=(640, 480)))
    return response.json()["photoUrls"][0]


@pytest.mark.parametrize(("params", "expected_size"), [({}, (640, 480)), ({"size": "thumbnail"}, (320, 240))])
async def test_photo_is_served_in_requested_size(registrar_client, photo_url, params, expected_size):
    response = await registrar_client.get(photo_url, params=params)

    assert (response.headers["Content-Type"], open_image(response.content).size) == ("image/jpeg", expected_size)


async def test_photo_is_cached_privately(registrar_client, photo_url):
    response = await registrar_client.get(photo_url)

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_staff_of_another_location_reads_photo(create_client, factory, photo_url):
    client = await create_client(await factory.create_user(role="entry", locations=[await factory.create_location()]))

    assert (await client.get(photo_url)).status_code == 200


async def test_photo_requires_sign_in(anonymous_client, photo_url):
    assert (await anonymous_client.get(photo_url)).status_code == 401


async def test_list_row_has_first_photo(registrar_client, vehicle, photo_url):
    await upload_photo(registrar_client, vehicle, build_image("blue"))

    response = await registrar_client.get("/vehicles")

    assert response.json()["items"][0]["photoUrl"] == photo_url


async def test_upload_makes_open_review_stale(registrar_client, incharge_client, vehicle):
    await upload_photo(registrar_client, vehicle, build_image())

    response = await incharge_client.post(f"/vehicles/{vehicle.id}/approve", json={"version": vehicle.version})

    assert response.json()["code"] == "stale_version"


async def test_concurrent_uploads_never_exceed_three_photos(registrar_client, factory, vehicle):
    images = [build_image(color) for color in ("red", "green", "blue", "black", "white")]

    responses = await asyncio.gather(*(upload_photo(registrar_client, vehicle, image) for image in images))

    assert [response.json().get("code") for response in responses].count("photo_limit_reached") == 2
    assert len((await factory.reload_row(vehicle)).photo_ids) == len(await factory.list_rows(VehiclePhoto)) == 3


async def test_concurrent_identical_uploads_store_one_photo(registrar_client, factory, vehicle):
    responses = await asyncio.gather(*(upload_photo(registrar_client, vehicle, build_image()) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert len(await factory.list_rows(VehiclePhoto)) == 1


async def test_repeated_upload_succeeds_at_limit_without_a_change(registrar_client, vehicle):
    for color in ("red", "green", "blue"):
        last_response = await upload_photo(registrar_client, vehicle, build_image(color))

    response = await upload_photo(registrar_client, vehicle, build_image("blue"))

    assert (response.status_code, response.json()) == (200, last_response.json())


async def test_file_at_size_limit_is_accepted(registrar_client, vehicle):
    response = await upload_photo(registrar_client, vehicle, build_image().ljust(5 * MEGABYTE, b"\0"))

    assert response.status_code == 201


@pytest.mark.parametrize("limit", [5 * MEGABYTE, 6 * MEGABYTE], ids=["file", "request"])
async def test_oversized_upload_is_refused_with_limit_named(registrar_client, vehicle, limit):
    response = await upload_photo(registrar_client, vehicle, build_image().ljust(limit + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert f"limit of {limit} bytes" in response.json()["message"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"plain text", id="text"),
        pytest.param(build_image(image_format="GIF"), id="gif"),
        pytest.param(build_image(size=(640, 480))[:2000], id="truncated_jpeg"),
        pytest.param(build_image(image_format="PNG")[:50], id="truncated_png"),
        pytest.param(build_image(image_format="WEBP")[:40], id="truncated_webp"),
    ],
)
async def test_invalid_image_is_refused(registrar_client, vehicle, content):
    response = await upload_photo(registrar_client, vehicle, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


async def test_removal_deletes_photo_and_increments_version(registrar_client, photo_url):
    response = await registrar_client.delete(photo_url)

    assert (response.json()["photoUrls"], response.json()["version"]) == ([], 3)
    assert (await registrar_client.get(photo_url)).status_code == 404


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_photo_is_not_found_under_another_vehicle(registrar_client, factory, vehicle, photo_url, method):
    other_vehicle = await factory.create_vehicle()

    response = await registrar_client.request(method, photo_url.replace(str(vehicle.id), str(other_vehicle.id)))

    assert response.status_code == 404


async def test_upload_and_removal_are_audited(registrar_client, factory, photo_url):
    await registrar_client.delete(photo_url)

    assert [row.action for row in await factory.list_rows(AuditLog)] == ["vehicle.photo_added", "vehicle.photo_removed"]
