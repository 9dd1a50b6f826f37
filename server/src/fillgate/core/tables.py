"""The base class and column types of every table."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import Enum, Index, Numeric, String
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

KILOGRAMS_TYPE = Numeric(6, 3)
# The ICU root collation sorts and case-folds names the same way under any database locale.
NAME_TYPE = String(collation="und-x-icu")


class Table(SQLModel):
    # Version 7 UUIDs are time-ordered, so inserts append to the primary key index.
    id: UUID = Field(default_factory=uuid7, primary_key=True)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR type that stores member values, so a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=lambda members: [m.value for m in members])


def build_trigram_index(table_name: str, column_name: str) -> Index:
    """Return an index that serves LIKE and ILIKE with a leading wildcard."""
    return Index(
        f"ix_{table_name}_{column_name}_trigram",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )
