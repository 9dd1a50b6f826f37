"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url
from sqlalchemy_utils import create_database, drop_database

from fillgate.core.database import build_driver_url
from fillgate.core.settings import DatabaseSettings

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")


def build_alembic_config(settings):
    return Config(Path(__file__).parents[2] / "alembic.ini", attributes={"settings": settings})


@contextmanager
def create_migrated_database():
    """Yield the address of a new database at the latest revision, and drop it afterwards."""
    url = make_url(SERVER_URL).set(database=f"fillgate_test_{uuid4().hex}").render_as_string(hide_password=False)
    settings = DatabaseSettings(database_url=url)
    create_database(build_driver_url(settings))
    try:
        command.upgrade(build_alembic_config(settings), "head")
        yield url
    finally:
        drop_database(build_driver_url(settings))
