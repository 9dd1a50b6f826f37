from enum import IntEnum
from typing import Literal

from fillgate.core.schemas import ResponseSchema


class CloseCode(IntEnum):
    """4000 plus the HTTP status with the same meaning."""

    UNAUTHENTICATED = 4401
    ACCOUNT_DISABLED = 4403
    TOKEN_TIMEOUT = 4408
    ACCESS_CHANGED = 4409
    SERVICE_UNAVAILABLE = 4503


class SubscribedMessage(ResponseSchema):
    type: Literal["subscribed"] = "subscribed"
    heartbeat_interval_seconds: float


class HeartbeatMessage(ResponseSchema):
    type: Literal["heartbeat"] = "heartbeat"
