import asyncio

import pytest

from fillgate.audit.models import AuditLog
from fillgate.vehicles.models import VehicleStatus

ROLES_BY_ACTION = {
    "approve": "incharge",
    "reject": "incharge",
    "resubmit": "registrar",
    "suspend": "admin",
    "reinstate": "admin",
}
ALLOWED_TRANSITIONS = [
    ("approve", "pending", "approved"),
    ("reject", "pending", "rejected"),
    ("resubmit", "rejected", "pending"),
    ("suspend", "approved", "suspended"),
    ("reinstate", "suspended", "approved"),
]
REFUSED_TRANSITIONS = [
    (action, status) for action, source, _ in ALLOWED_TRANSITIONS for status in VehicleStatus if status != source
]


@pytest.fixture
def post_action(create_client, factory):
    """Return a function that posts `action` for `vehicle` as the role that may perform it."""

    async def post_as_role(vehicle, action, **fields):
        client = await create_client(await factory.get_default_user(ROLES_BY_ACTION[action]))
        reason = {"reason": "Leaking valve"} if action in {"reject", "suspend"} else {}
        return await client.post(
            f"/vehicles/{vehicle.id}/{action}", json={"version": vehicle.version} | reason | fields
        )

    return post_as_role


@pytest.mark.parametrize(("action", "source", "target"), ALLOWED_TRANSITIONS)
async def test_allowed_transition_sets_status_and_version(post_action, factory, action, source, target):
    vehicle = await factory.create_vehicle(status=source)

    response = await post_action(vehicle, action)

    assert (response.json()["status"], response.json()["version"]) == (target, 2)


@pytest.mark.parametrize(("action", "status"), REFUSED_TRANSITIONS)
async def test_other_transition_is_refused(post_action, factory, action, status):
    vehicle = await factory.create_vehicle(status=status)

    response = await post_action(vehicle, action)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status_transition")


@pytest.mark.parametrize(("action", "source"), [transition[:2] for transition in ALLOWED_TRANSITIONS])
async def test_stale_version_is_refused(post_action, factory, action, source):
    vehicle = await factory.create_vehicle(status=source, version=2)

    response = await post_action(vehicle, action, version=1)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


@pytest.mark.parametrize(
    ("action", "source", "expected_row"),
    [
        ("approve", "pending", ("vehicle.approved", {})),
        ("reject", "pending", ("vehicle.rejected", {"reason": "Leaking valve"})),
        ("resubmit", "rejected", ("vehicle.resubmitted", {})),
        ("suspend", "approved", ("vehicle.suspended", {"reason": "Leaking valve"})),
        ("reinstate", "suspended", ("vehicle.reinstated", {})),
    ],
)
async def test_transition_is_audited(post_action, factory, action, source, expected_row):
    await post_action(await factory.create_vehicle(status=source), action)

    assert [(row.action, row.details) for row in await factory.list_rows(AuditLog)] == [expected_row]


@pytest.mark.parametrize(("action", "source"), [("reject", "pending"), ("suspend", "approved")])
@pytest.mark.parametrize("reason", [None, "  ", "a" * 501], ids=["null", "blank", "oversized"])
async def test_invalid_reason_is_refused(post_action, factory, action, source, reason):
    response = await post_action(await factory.create_vehicle(status=source), action, reason=reason)

    assert list(response.json()["fieldErrors"]) == ["reason"]


async def test_registrar_sees_reject_reason(post_action, registrar_client, factory):
    await post_action(await factory.create_vehicle(status="pending"), "reject", reason="Plate not readable")

    response = await registrar_client.get("/vehicles", params={"mine": True})

    assert response.json()["items"][0]["rejectReason"] == "Plate not readable"


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_review_names_reviewer(post_action, factory, action):
    response = await post_action(await factory.create_vehicle(status="pending"), action)

    assert response.json()["reviewedByName"] == (await factory.get_default_user("incharge")).name


async def test_suspend_reason_is_kept_until_reinstatement(post_action, factory):
    vehicle = await factory.create_vehicle()

    suspended = await post_action(vehicle, "suspend", reason="Dented cylinder")
    reinstated = await post_action(vehicle, "reinstate", version=2)

    assert (suspended.json()["suspendReason"], reinstated.json()["suspendReason"]) == ("Dented cylinder", None)


async def test_resubmitted_vehicle_is_last_in_queue(post_action, incharge_client, factory):
    vehicle = await factory.create_vehicle(status="rejected", reg_number="OLD-1")
    await factory.create_vehicle(status="pending", reg_number="NEW-1")

    await post_action(vehicle, "resubmit")

    queue = await incharge_client.get("/vehicles", params={"status": "pending"})
    assert [item["regNumber"] for item in queue.json()["items"]] == ["NEW-1", "OLD-1"]


async def test_one_of_two_concurrent_reviews_is_stale(post_action, factory):
    vehicle = await factory.create_vehicle(status="pending")
    await factory.get_default_user("incharge")

    responses = await asyncio.gather(post_action(vehicle, "approve"), post_action(vehicle, "reject"))

    assert {response.json().get("code") for response in responses} == {None, "stale_version"}


async def test_vehicle_of_unassigned_location_cannot_be_reviewed(post_action, factory):
    vehicle = await factory.create_vehicle(status="pending", location=await factory.create_location())

    assert (await post_action(vehicle, "approve")).status_code == 403
