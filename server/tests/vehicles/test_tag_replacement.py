import asyncio
from uuid import uuid4

import pytest

from fillgate.audit.models import AuditLog
from fillgate.tags.models import QrTag
from fillgate.vehicles.models import VehicleStatus


async def replace_tag(client, vehicle, tag_id, version=1):
    return await client.put(f"/vehicles/{vehicle.id}/tag", json={"version": version, "tagCode": f"VT:{tag_id}"})


@pytest.mark.parametrize("status", list(VehicleStatus))
async def test_replacement_links_new_tag_and_keeps_status(registrar_client, factory, status):
    tag = await factory.create_tag()

    response = await replace_tag(registrar_client, await factory.create_vehicle(status=status), tag.id)

    assert response.json().items() >= {"tagId": str(tag.id), "status": status, "version": 2}.items()


async def test_replaced_tag_cannot_register_another_vehicle(registrar_client, factory, build_registration):
    vehicle = await factory.create_vehicle()
    await replace_tag(registrar_client, vehicle, uuid4())

    response = await registrar_client.post("/vehicles", json=build_registration(tagCode=f"VT:{vehicle.tag_id}"))

    assert (response.status_code, response.json()["code"]) == (409, "tag_revoked")


async def test_replaced_tag_cannot_return_to_its_vehicle(admin_client, factory):
    vehicle = await factory.create_vehicle()
    await replace_tag(admin_client, vehicle, uuid4())

    response = await replace_tag(admin_client, vehicle, vehicle.tag_id, version=2)

    assert response.json()["code"] == "tag_revoked"


async def test_current_tag_cannot_replace_itself(admin_client, factory):
    vehicle = await factory.create_vehicle()

    response = await replace_tag(admin_client, vehicle, vehicle.tag_id)

    assert response.json()["code"] == "tag_already_linked"
    assert (await factory.get_row(QrTag, vehicle.tag_id)).revoked_at is None


async def test_concurrent_swap_of_linked_tags_is_refused(admin_client, factory):
    first, second = await factory.create_vehicle(), await factory.create_vehicle()

    responses = await asyncio.gather(
        replace_tag(admin_client, first, second.tag_id), replace_tag(admin_client, second, first.tag_id)
    )

    assert {response.json()["code"] for response in responses} == {"tag_already_linked"}


async def test_replacement_with_stale_version_is_refused(admin_client, factory):
    response = await replace_tag(admin_client, await factory.create_vehicle(version=2), uuid4(), version=1)

    assert response.json()["code"] == "stale_version"


async def test_replacement_is_audited_with_both_short_codes(admin_client, factory):
    vehicle = await factory.create_vehicle()
    old_tag, new_tag = await factory.get_row(QrTag, vehicle.tag_id), await factory.create_tag()

    await replace_tag(admin_client, vehicle, new_tag.id)

    [row] = await factory.list_rows(AuditLog, action="vehicle.tag_replaced")
    assert row.details["changes"] == [
        {"field": "tag", "old_value": old_tag.short_code, "new_value": new_tag.short_code}
    ]
