"""`python -m fillgate_dev.prepare`"""

import asyncio
import sys
from typing import Annotated

import typer
from alembic import command
from alembic.config import Config
from sqlalchemy.exc import OperationalError
from sqlalchemy_utils import (  # type: ignore[import-untyped]  # the package has no type information
    create_database,
    database_exists,
    drop_database,
)

from fillgate.core.clock import get_current_time
from fillgate.core.database import build_driver_url, create_engine, create_session_factory
from fillgate.core.settings import DatabaseSettings
from fillgate_dev.paths import ALEMBIC_CONFIG_PATH
from fillgate_dev.seed.database import DatabaseNotEmptyError, seed_database


def prepare_database(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    seed: Annotated[bool, typer.Option(help="Add the sample company unless the database has users.")] = True,
) -> None:
    """Create the database that DATABASE_URL names if it is absent, migrate it and seed it."""
    settings = DatabaseSettings.read_environment()
    url = build_driver_url(settings)
    try:
        if reset and database_exists(url):
            drop_database(url)
        if not database_exists(url):
            create_database(url)
    except OperationalError as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {str(error.orig).splitlines()[0]}")
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings}), "head")
    if seed:
        asyncio.run(seed_empty_database(settings))


async def seed_empty_database(settings: DatabaseSettings) -> None:
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine).begin() as session:
            await seed_database(session, get_current_time())
        print("Seeded the database with the sample company.")
    except DatabaseNotEmptyError:
        print("The database has users, so the seed was skipped.")
    finally:
        await engine.dispose()


if __name__ == "__main__":
    typer.run(prepare_database)
