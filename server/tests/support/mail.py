"""A real SMTP server on loopback, and the worker's jobs run against it."""

import asyncio
import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from fillgate.auth.jobs import send_mail
from fillgate.mail.outbox import list_due_mail_ids


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def extract_code(message):
    return re.search(r"\b\d{6}\b", get_body(message))[0]


class MailServer:
    def __init__(self, app):
        self.messages = []
        self.recipients = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.message_received = asyncio.Event()
        self.settings = app.state.settings.model_copy(update={"smtp_port": find_free_port()})
        self.job_context = {"settings": self.settings, "session_factory": app.state.session_factory}

    async def start(self):
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.settings.smtp_port
        )

    async def stop(self):
        self._server.close()
        await self._server.wait_closed()

    async def deliver_due_mails(self):
        async with self.job_context["session_factory"]() as session:
            mail_ids = await list_due_mail_ids(session)
        for mail_id in mail_ids:
            await send_mail(self.job_context, str(mail_id))

    async def request_code(self, client, email):
        """Request a code for `email` and return it from the delivered mail."""
        (await client.post("/auth/code/request", json={"email": email})).raise_for_status()
        await self.deliver_due_mails()
        return extract_code(self.messages[-1])

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802  (aiosmtpd hook name)
        self.recipients.append(address)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd hook name)
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.messages.append(message)
        self.message_received.set()
        return self.data_reply.format(body=" ".join(get_body(message).split()))
