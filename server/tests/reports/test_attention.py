from datetime import timedelta


async def fetch_report(client):
    return (await client.get("/reports/attention")).raise_for_status().json()


async def test_cylinder_tests_are_counted_by_status(admin_client, factory, now):
    for day_count in (-1, 0, 30, 31):
        await factory.create_vehicle(cylinder_test_due_on=now.date() + timedelta(days=day_count))

    report = await fetch_report(admin_client)

    assert (report["testOverdueCount"], report["testDueSoonCount"]) == (1, 2)


async def test_accounts_with_low_funds_are_counted_by_kind(admin_client, factory):
    for balance_minor in (10_000, 90_000, 100_000):
        await factory.create_account(kind="credit", credit_limit_minor=100_000, balance_minor=balance_minor)
    await factory.create_account(kind="advance", balance_minor=100_000)
    await factory.create_account_entry(await factory.create_account(kind="advance", balance_minor=100_000), -90_000)

    report = await fetch_report(admin_client)

    assert (report["accountNearLimitCount"], report["accountLowBalanceCount"]) == (2, 1)


async def test_active_locations_without_a_price_in_effect_are_counted(admin_client, factory, now):
    await factory.create_location()
    await factory.create_location(price_per_kg_minor=None, active=False)
    location = await factory.create_location(price_per_kg_minor=None)
    await factory.create_price(location, 52_000, effective_from=now + timedelta(days=1))

    assert (await fetch_report(admin_client))["locationWithoutPriceCount"] == 1


async def test_short_handovers_of_the_last_seven_days_are_counted(admin_client, factory, now):
    for days_ago, slips_minor in ((1, 0), (1, 100), (8, 0)):
        await factory.create_handover(
            expected_minor=1000, cash_counted_minor=900, slips_minor=slips_minor, at=now - timedelta(days=days_ago)
        )

    assert (await fetch_report(admin_client))["shortHandoverCount"] == 1


async def test_voids_of_the_last_seven_days_are_counted(admin_client, factory, now):
    for voided_at in (None, now - timedelta(days=1), now - timedelta(days=8)):
        await factory.create_fill(at=now - timedelta(days=9), voided_at=voided_at)

    assert (await fetch_report(admin_client))["voidCount"] == 1
