"""Sends one message and classifies the outcome."""

import asyncio
import logging
from email.message import EmailMessage
from enum import Enum, auto

import aiosmtplib

from fillgate.core.settings import Settings

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 30
POLICY_STATUS_PREFIX = "5.7."


class SendResult(Enum):
    ACCEPTED = auto()
    ADDRESS_REFUSED = auto()
    TEMPORARY_FAILURE = auto()


async def send_message(settings: Settings, message: EmailMessage) -> SendResult:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except aiosmtplib.SMTPDataError as error:
        # The reply text can quote the content, which may hold a sign-in code.
        logger.warning("SMTP server refused the message content with reply code %d", error.code)
        return SendResult.TEMPORARY_FAILURE
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("SMTP delivery failed: %r", error)
        return SendResult.ADDRESS_REFUSED if is_address_refused(error) else SendResult.TEMPORARY_FAILURE
    return SendResult.ACCEPTED


def is_address_refused(error: Exception) -> bool:
    """Return whether `error` is permanent. A policy status, such as a denied relay, can be fixed in the settings."""
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= 500 and not refusal.message.startswith(POLICY_STATUS_PREFIX) for refusal in error.recipients
    )
