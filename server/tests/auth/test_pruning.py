from datetime import timedelta

import pytest

from fillgate.access.models import UserSession
from fillgate.auth.jobs import prune_expired_rows
from fillgate.auth.models import SignInAttempt, SignInCode
from fillgate.core.clock import get_current_time


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=9), [1, 1, 1]),
        (timedelta(minutes=11), [0, 1, 1]),
        (timedelta(minutes=61), [0, 0, 1]),
        (timedelta(days=15), [0, 0, 0]),
    ],
)
async def test_pruning_deletes_only_expired_rows(factory, user, mail_server, time_machine, age, expected_counts):
    await factory.create_token(user)
    time_machine.move_to(get_current_time() + age)

    await prune_expired_rows(mail_server.job_context)

    row_counts = [len(await factory.list_rows(table)) for table in (SignInCode, SignInAttempt, UserSession)]
    assert row_counts == expected_counts
