"""The overview, statements and handovers each agree with the receipt export to the minor unit."""

import csv
from collections import Counter
from decimal import Decimal
from io import StringIO

import pytest

BEFORE_MARCH = {"startDate": "2027-01-01", "endDate": "2027-02-28"}
MARCH_BEFORE_TODAY = {"startDate": "2027-03-01", "endDate": "2027-03-09"}
TODAY = {"startDate": "2027-03-10", "endDate": "2027-03-10"}
PERIODS = (BEFORE_MARCH, MARCH_BEFORE_TODAY, TODAY)
WHOLE_HISTORY = {"startDate": "2027-01-01", "endDate": "2027-03-10"}


async def fetch_json(client, path, params=None):
    return (await client.get(path, params=params)).raise_for_status().json()


async def fetch_all_items(client, path, params=None):
    items, page_params = [], {"limit": 100, **(params or {})}
    while True:
        page = await fetch_json(client, path, page_params)
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        page_params["cursor"] = page["nextCursor"]


async def fetch_export_rows(client, period):
    response = (await client.get("/receipts.csv", params=period)).raise_for_status()
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


async def fetch_statements(client, period):
    accounts = await fetch_all_items(client, "/accounts")
    return [await fetch_json(client, f"/accounts/{account['id']}/statement", period) for account in accounts]


def sum_by_key(pairs):
    """Return the non-zero sums of (key, amount) `pairs`."""
    sums = Counter()
    for key, amount_minor in pairs:
        sums[key] += amount_minor
    return {key: amount_minor for key, amount_minor in sums.items() if amount_minor}


def sum_valid_receipts(rows, column):
    return sum_by_key((row[column], int(Decimal(row["Amount"]) * 100)) for row in rows if row["Status"] == "Valid")


async def test_history_has_voids_with_and_without_replacement(admin_client):
    voids = await fetch_all_items(admin_client, "/receipts", {"voided": True})

    receipts = [await fetch_json(admin_client, f"/receipts/{void['id']}") for void in voids]

    kinds = {(receipt["paymentType"], receipt["replacedByFillId"] is not None) for receipt in receipts}
    assert kinds == {("cash", False), ("cash", True), ("advance", True)}


@pytest.mark.parametrize("period", PERIODS)
async def test_overview_equals_the_export(admin_client, period):
    rows = [row for row in await fetch_export_rows(admin_client, period) if row["Status"] == "Valid"]

    report = await fetch_json(admin_client, "/reports/sales", period)

    def sum_breakdown(name, key):
        return sum_by_key((item[key], item["amountMinor"]) for item in report[name])

    by_payment_type = {key.lower(): amount for key, amount in sum_valid_receipts(rows, "Payment type").items()}
    assert report["totals"]["fillCount"] == len(rows) > 0
    assert Decimal(report["totals"]["quantityKg"]) == sum(Decimal(row["Quantity (kg)"]) for row in rows)
    assert report["totals"]["amountMinor"] == sum(by_payment_type.values())
    assert report["totals"]["amountMinor"] == sum(bucket["amountMinor"] for bucket in report["series"])
    assert sum_breakdown("byPaymentType", "paymentType") == by_payment_type
    assert sum_breakdown("byLocation", "locationName") == sum_valid_receipts(rows, "Location")
    assert sum_breakdown("byFiller", "fillerName") == sum_valid_receipts(rows, "Filler")


async def test_statements_charge_each_valid_account_receipt_once(admin_client):
    rows = [row for row in await fetch_export_rows(admin_client, WHOLE_HISTORY) if row["Account"]]

    # A statement can correct earlier receipts, so the entries of all periods are netted by receipt.
    charges = [
        (entry["fill"]["receiptNo"], entry["amountMinor"] * (1 if statement["account"]["kind"] == "credit" else -1))
        for period in PERIODS
        for statement in await fetch_statements(admin_client, period)
        for entry in statement["entries"]
        if entry["fillId"] is not None
    ]

    assert sum_by_key(charges) == sum_valid_receipts(rows, "Receipt number")


async def test_consecutive_statements_lead_to_the_account_balances(admin_client):
    balances = Counter()

    for period in PERIODS:
        for statement in await fetch_statements(admin_client, period):
            account_id = statement["account"]["id"]
            assert statement["openingBalanceMinor"] == balances[account_id]
            for entry in statement["entries"]:
                balances[account_id] += entry["amountMinor"]
                assert entry["balanceAfterMinor"] == balances[account_id]
            assert statement["closingBalanceMinor"] == balances[account_id]

    accounts = await fetch_all_items(admin_client, "/accounts")
    assert balances == {account["id"]: account["balanceMinor"] for account in accounts}


async def test_handovers_and_uncovered_cash_equal_the_cash_receipts(admin_client):
    rows = [row for row in await fetch_export_rows(admin_client, WHOLE_HISTORY) if row["Payment type"] == "Cash"]

    handovers = await fetch_all_items(admin_client, "/cash-handovers")
    pending_handovers = (await fetch_json(admin_client, "/cash-handovers/pending"))["items"]

    covered = [(handover["fillerName"], handover["correctedExpectedMinor"]) for handover in handovers]
    uncovered = [(handover["fillerName"], handover["expectedMinor"]) for handover in pending_handovers]
    assert sum_by_key(covered + uncovered) == sum_valid_receipts(rows, "Filler")
