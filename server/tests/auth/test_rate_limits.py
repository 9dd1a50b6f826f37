import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from fillgate.core.clock import get_current_time

EMAILS = ["filler@example.com", "unknown@example.com"]


async def count_statuses(request_count, send_request, *arguments):
    responses = await asyncio.gather(*(send_request(*arguments) for _ in range(request_count)))
    return Counter(response.status_code for response in responses)


@pytest.mark.parametrize("email", EMAILS)
async def test_concurrent_wrong_passwords_stop_at_ten(sign_in, email):
    assert await count_statuses(14, sign_in, "wrong", email) == {401: 10, 429: 4}


@pytest.mark.parametrize("email", EMAILS)
async def test_concurrent_code_requests_stop_at_five(request_code, email):
    assert await count_statuses(9, request_code, email) == {204: 5, 429: 4}


@pytest.mark.parametrize("email", EMAILS)
async def test_concurrent_wrong_codes_stop_at_twenty(verify_code, email):
    assert await count_statuses(26, verify_code, "000000", email) == {401: 20, 429: 6}


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_password_limit_lasts_fifteen_minutes(sign_in, password, time_machine, minutes, expected_status):
    await count_statuses(10, sign_in, "wrong")
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert (await sign_in(password)).status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 429), (60, 204)])
async def test_code_request_limit_lasts_an_hour(request_code, time_machine, minutes, expected_status):
    await count_statuses(5, request_code)
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert (await request_code()).status_code == expected_status


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 401)])
async def test_wrong_code_limit_lasts_a_day(verify_code, time_machine, hours, expected_status):
    await count_statuses(20, verify_code, "000000")
    time_machine.move_to(get_current_time() + timedelta(hours=hours))

    assert (await verify_code("000000")).status_code == expected_status


async def test_successful_sign_in_is_not_counted(sign_in, password):
    await count_statuses(9, sign_in, "wrong")

    assert await count_statuses(2, sign_in, password) == {200: 2}


async def test_password_limit_leaves_code_sign_in_available(sign_in, verify_code, code):
    await count_statuses(10, sign_in, "wrong")

    assert (await verify_code(code)).status_code == 200


async def test_limit_is_per_email(request_code):
    await count_statuses(5, request_code)

    assert (await request_code("other@example.com")).status_code == 204


async def test_limit_leaves_existing_sessions_working(sign_in, create_client, user):
    client = await create_client(user)

    await count_statuses(11, sign_in, "wrong")

    assert (await client.get("/me")).status_code == 200
