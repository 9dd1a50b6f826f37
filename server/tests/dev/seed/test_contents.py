import json
from datetime import timedelta

import pytest

from fillgate.accounts.models import AccountEntry, CustomerAccount
from fillgate.core.clock import get_current_time
from fillgate.fills.models import Fill
from fillgate.handovers.models import CashHandover
from fillgate.locations.models import Location, ReceiptCounter
from fillgate.mail.outbox import list_due_mail_ids
from fillgate_dev.paths import SAMPLE_CODES_PATH
from fillgate_dev.seed.database import DatabaseNotEmptyError, seed_database
from fillgate_dev.seed.users import LOGIN_EMAILS, LOGIN_PASSWORD

PAYLOADS_BY_LABEL = {code["label"]: code["payload"] for code in json.loads(SAMPLE_CODES_PATH.read_bytes())}


async def scan_sample_code(client, path, label):
    [location] = (await client.get("/me")).json()["locations"]
    return await client.get(path, params={"scannedCode": PAYLOADS_BY_LABEL[label], "locationId": location["id"]})


async def test_seed_refuses_a_database_with_users(app):
    async with app.state.session_factory() as session:
        with pytest.raises(DatabaseNotEmptyError):
            await seed_database(session, get_current_time())


@pytest.mark.parametrize(("role", "email"), LOGIN_EMAILS.items())
async def test_login_signs_in_with_its_role(anonymous_client, role, email):
    response = await anonymous_client.post("/auth/login", json={"email": email, "password": LOGIN_PASSWORD})

    assert response.json()["user"]["role"] == role


@pytest.mark.parametrize(
    ("label", "expected_result"),
    [
        *((label, "approved") for label in PAYLOADS_BY_LABEL if label.startswith("Approved")),
        ("Cylinder test due soon", "approved"),
        ("Cylinder test overdue", "test_overdue"),
        ("Pending", "pending"),
        ("Rejected", "rejected"),
        ("Suspended", "suspended"),
        ("Already inside", "already_inside"),
        ("Replaced tag", "tag_replaced"),
    ],
)
async def test_sample_tag_scans_as_labelled(create_login_client, label, expected_result):
    response = await scan_sample_code(await create_login_client("entry"), "/scans/vehicle", label)

    assert response.json()["result"] == expected_result


@pytest.mark.parametrize(
    ("label", "expected_error_code"),
    [
        ("Ikeja Station, Dispenser 1, Arm A", None),
        ("Ikeja Station, Dispenser 1, Arm B", None),
        ("Ikeja Station, Dispenser 2, Arm A (inactive)", "arm_inactive"),
        ("Ikeja Station, Dispenser 2, Arm B", None),
        ("Lekki Station, Dispenser 1, Arm A", "arm_location_mismatch"),
    ],
)
async def test_sample_arm_scans_as_labelled(create_login_client, label, expected_error_code):
    response = await scan_sample_code(await create_login_client("filler"), "/scans/arm", label)

    assert response.json().get("code") == expected_error_code


async def test_company_has_items_that_need_attention(admin_client):
    expected_counts = {
        "testDueSoonCount": 3,
        "testOverdueCount": 2,
        "accountNearLimitCount": 1,
        "accountLowBalanceCount": 1,
        "shortHandoverCount": 1,
        "voidCount": 4,
    }

    assert (await admin_client.get("/reports/attention")).json().items() >= expected_counts.items()


async def test_receipt_numbers_are_gapless_up_to_each_counter(factory):
    codes = {location.id: location.code for location in await factory.list_rows(Location)}
    expected_numbers = {
        f"{codes[counter.location_id]}-{counter.business_date:%Y%m%d}-{sequence:04}"
        for counter in await factory.list_rows(ReceiptCounter)
        for sequence in range(1, counter.last_sequence + 1)
    }

    assert {fill.receipt_no for fill in await factory.list_rows(Fill)} == expected_numbers


async def test_no_balance_ever_passes_its_limit(factory):
    for account in await factory.list_rows(CustomerAccount):
        balances = [entry.balance_after_minor for entry in await factory.list_rows(AccountEntry, account_id=account.id)]

        assert min(balances) >= 0
        assert account.kind == "advance" or max(balances) <= account.credit_limit_minor


async def test_each_void_follows_its_handover_within_a_day(factory):
    void_fills = [fill for fill in await factory.list_rows(Fill) if fill.voided_at]

    delays = [fill.voided_at - (await factory.get_row(CashHandover, fill.handover_id)).at for fill in void_fills]

    assert timedelta(0) < min(delays) <= max(delays) < timedelta(days=1)


async def test_no_mail_is_due(factory):
    async with factory.session_factory() as session:
        assert await list_due_mail_ids(session) == []
