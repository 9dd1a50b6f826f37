from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect
from sqlmodel import SQLModel

from fillgate.core.database import build_driver_url
from fillgate.core.settings import DatabaseSettings
from tests.support.databases import build_alembic_config, create_migrated_database


def open_connection(settings):
    return create_engine(build_driver_url(settings), poolclass=NullPool).connect()


def test_migrated_schema_matches_models(settings):
    with open_connection(settings) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_downgrade_to_base_removes_every_table():
    with create_migrated_database() as database_url:
        settings = DatabaseSettings(database_url=database_url)

        command.downgrade(build_alembic_config(settings), "base")

        with open_connection(settings) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
