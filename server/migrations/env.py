from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import fillgate.main  # noqa: F401  (importing the routers registers every table in the metadata)
from fillgate.core.database import build_driver_url
from fillgate.core.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings.read_environment()

with create_engine(build_driver_url(settings), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
