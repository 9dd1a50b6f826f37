from uuid import uuid4

import pytest

from fillgate.audit.models import AuditLog
from fillgate.tags.models import QrTag


async def create_batch(client, tag_count):
    return (await client.post("/tag-batches", json={"tagCount": tag_count})).json()


@pytest.mark.parametrize("tag_count", [1, 500])
async def test_batch_has_requested_number_of_distinct_tags(admin_client, tag_count):
    tags = (await create_batch(admin_client, tag_count))["tags"]

    assert len({tag["payload"] for tag in tags}) == len({tag["shortCode"] for tag in tags}) == tag_count


@pytest.mark.parametrize("tag_count", [0, 501, 1.5, True])
async def test_invalid_tag_count_is_refused(admin_client, tag_count):
    error = await create_batch(admin_client, tag_count)

    assert list(error["fieldErrors"]) == ["tagCount"]


async def test_colliding_short_codes_are_regenerated(admin_client, factory, monkeypatch):
    await factory.create_tag(short_code="0000-0000")
    short_codes = iter(["0000-0000", "1111-1111", "1111-1111", "2222-2222", "3333-3333"])
    monkeypatch.setattr("fillgate.tags.models.generate_short_code", lambda _kind: next(short_codes))

    batch = await create_batch(admin_client, 3)

    assert [tag["shortCode"] for tag in batch["tags"]] == ["1111-1111", "2222-2222", "3333-3333"]


async def test_list_counts_used_tags_of_each_batch_newest_first(admin_client, factory):
    await create_batch(admin_client, 3)
    await factory.update_row((await factory.list_rows(QrTag))[0], vehicle_id=uuid4())
    await create_batch(admin_client, 2)

    response = await admin_client.get("/tag-batches")

    assert [(item["tagCount"], item["usedCount"]) for item in response.json()["items"]] == [(2, 0), (3, 1)]


async def test_detail_marks_used_tags(admin_client, factory):
    batch = await create_batch(admin_client, 3)
    used_tag = await factory.update_row((await factory.list_rows(QrTag))[0], vehicle_id=uuid4())

    response = await admin_client.get(f"/tag-batches/{batch['id']}")

    assert [tag["payload"] for tag in response.json()["tags"] if tag["vehicleId"]] == [f"VT:{used_tag.id}"]


async def test_unknown_batch_is_not_found(admin_client):
    assert (await admin_client.get(f"/tag-batches/{uuid4()}")).status_code == 404


async def test_batch_creation_is_audited(admin_client, factory):
    batch = await create_batch(admin_client, 2)

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, str(row.entity_id)) == ("tag_batch.created", batch["id"])
