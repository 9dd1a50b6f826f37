import asyncio
from datetime import timedelta

import pytest

from fillgate.auth.jobs import send_mail
from fillgate.core.clock import get_current_time
from fillgate.mail.models import OutboxMail
from tests.support.mail import extract_code


@pytest.fixture
def retry_after(mail_server, time_machine):
    async def deliver_later(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))
        await mail_server.deliver_due_mails()

    return deliver_later


async def get_delivery_state(admin_client, user_path):
    invitation = (await admin_client.get(user_path)).json()["invitation"]
    return invitation["state"], invitation["willRetry"]


async def test_sent_invitation_is_not_repeated(invite_user, admin_client, mail_server, retry_after):
    user_path = await invite_user()
    await mail_server.deliver_due_mails()

    await retry_after(minutes=1)

    assert (len(mail_server.messages), await get_delivery_state(admin_client, user_path)) == (1, ("sent", False))


async def test_concurrent_jobs_send_one_mail(invite_user, factory, mail_server):
    await invite_user()
    [mail] = await factory.list_rows(OutboxMail)

    await asyncio.gather(*(send_mail(mail_server.job_context, str(mail.id)) for _ in range(4)))

    assert len(mail_server.messages) == 1


async def test_failed_invitation_is_sent_after_smtp_recovers(invite_user, admin_client, mail_server, retry_after):
    await mail_server.stop()
    user_path = await invite_user()
    await mail_server.deliver_due_mails()
    assert await get_delivery_state(admin_client, user_path) == ("failed", True)

    await mail_server.start()
    await retry_after(days=3)

    assert (len(mail_server.messages), await get_delivery_state(admin_client, user_path)) == (1, ("sent", False))


@pytest.mark.parametrize(
    ("reply", "expected_state"),
    [("550 5.1.1 No such user", "failed"), ("450 4.2.0 Greylisted", "sent"), ("554 5.7.1 Relay denied", "sent")],
)
async def test_only_a_permanently_refused_address_is_not_retried(
    invite_user, admin_client, mail_server, retry_after, reply, expected_state
):
    user_path = await invite_user()
    mail_server.recipient_reply = reply
    await mail_server.deliver_due_mails()

    mail_server.recipient_reply = "250 OK"
    await retry_after(minutes=1)

    assert await get_delivery_state(admin_client, user_path) == (expected_state, False)


async def test_resend_delivers_another_invitation(invite_user, admin_client, mail_server):
    user_path = await invite_user()
    await mail_server.deliver_due_mails()

    await admin_client.post(f"{user_path}/invitation")
    await mail_server.deliver_due_mails()

    assert len(mail_server.messages) == 2


async def test_email_change_invites_the_new_address(invite_user, admin_client, mail_server):
    user_path = await invite_user()
    await mail_server.deliver_due_mails()

    await admin_client.patch(user_path, json={"email": "obi@example.com"})
    await mail_server.deliver_due_mails()

    assert mail_server.recipients == ["ada@example.com", "obi@example.com"]


@pytest.mark.parametrize(("actions", "expected_count"), [(["disable"], 0), (["disable", "enable"], 1)])
async def test_invitation_waits_while_user_is_disabled(invite_user, admin_client, mail_server, actions, expected_count):
    user_path = await invite_user()

    for action in actions:
        await admin_client.post(f"{user_path}/{action}")
        await mail_server.deliver_due_mails()

    assert len(mail_server.messages) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 1), (11, 0)])
async def test_code_request_is_dropped_after_ten_minutes(
    anonymous_client, factory, mail_server, retry_after, minutes, expected_count
):
    await anonymous_client.post("/auth/code/request", json={"email": (await factory.create_user()).email})

    await retry_after(minutes=minutes)

    assert len(mail_server.messages) == expected_count


@pytest.mark.parametrize("smtp_security", ["starttls", "tls"])
async def test_required_encryption_never_falls_back_to_plaintext(invite_user, admin_client, mail_server, smtp_security):
    mail_server.settings.smtp_security = smtp_security
    user_path = await invite_user()

    await mail_server.deliver_due_mails()

    assert (mail_server.messages, await get_delivery_state(admin_client, user_path)) == ([], ("failed", True))


async def test_reply_that_quotes_the_code_is_not_logged(anonymous_client, factory, mail_server, caplog):
    mail_server.data_reply = "554 Content refused: {body}"

    await mail_server.request_code(anonymous_client, (await factory.create_user()).email)

    assert "reply code 554" in caplog.text
    assert extract_code(mail_server.messages[0]) not in caplog.text
