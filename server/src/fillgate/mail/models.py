from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from fillgate.core.clock import get_current_time
from fillgate.core.tables import Table, build_enum_type


class MailKind(StrEnum):
    """The value is the name of the kind's templates."""

    INVITATION = auto()
    SIGN_IN_CODE = auto()


class DeliveryState(StrEnum):
    WAITING = auto()
    SENT = auto()
    FAILED = auto()


class OutboxMail(Table, table=True):
    """The latest mail of one kind for a user. Its address and content are determined when it is sent."""

    __tablename__ = "outbox_mails"
    __table_args__ = (UniqueConstraint("user_id", "kind"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: MailKind = Field(sa_type=build_enum_type(MailKind))
    state: DeliveryState = Field(default=DeliveryState.WAITING, sa_type=build_enum_type(DeliveryState))
    # None once the mail is sent or its address is permanently refused.
    next_attempt_at: datetime | None = None
    sent_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def will_retry(self) -> bool:
        return self.state is DeliveryState.FAILED and self.next_attempt_at is not None
