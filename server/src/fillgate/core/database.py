"""The engine, the request's transaction and row lookups."""

from collections.abc import AsyncIterator, Mapping
from functools import cache
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from psycopg.errors import IntegrityError as DriverIntegrityError
from sqlalchemy import URL, Integer, bindparam, event, literal_column, make_url
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fillgate.core.errors import ApiError, NotFoundError
from fillgate.core.pool import FairPool, reject_closed_connection
from fillgate.core.settings import DatabaseSettings
from fillgate.core.tables import Table

TableT = TypeVar("TableT", bound=Table)

SessionFactory = async_sessionmaker[AsyncSession]

# With a bound LIMIT, PostgreSQL plans a prepared statement again on every execution.
SINGLE_ROW_LIMIT = literal_column("1", Integer)


def build_driver_url(settings: DatabaseSettings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings, *, pool_size: int = 10, **options: object) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(settings),
        hide_parameters=True,
        poolclass=FairPool,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=10,
        # Seconds and milliseconds. Without the latter, TCP retransmits to an unreachable host for minutes.
        connect_args={"connect_timeout": 3, "tcp_user_timeout": 5000},
        **options,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def create_read_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Return an engine that sends no BEGIN or COMMIT. Its own pool keeps slow reads from delaying a write.

    At READ COMMITTED each statement has its own snapshot, so a read gains nothing from a transaction.
    """
    return create_engine(settings, pool_size=5, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. This is the only function that commits a request's changes."""
    state = request.app.state
    session_factory = state.read_session_factory if request.method == "GET" else state.session_factory
    async with session_factory() as session:
        try:
            yield session
        except ApiError as error:
            if error.commits_transaction:
                await session.commit()
            raise
        await session.commit()
    state.dispatcher.dispatch_commands(session)


# With the default scope, the commit would run after the response is sent.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_row(session: AsyncSession, table: type[TableT], row_id: UUID) -> TableT:
    """Return the row of `table` with `row_id`, or raise `NotFoundError`."""
    row = await session.get(table, row_id)
    if row is None:
        raise NotFoundError(f"{table.__name__} id={row_id} does not exist")
    return row


@cache
def build_lock_statement(table: type[Table]) -> SelectOfScalar[Any]:
    statement = select(table).where(table.id == bindparam("row_id"))
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


async def lock_row(session: AsyncSession, table: type[TableT], row_id: UUID) -> TableT:
    """Re-read the row of `table` with `row_id` and hold its lock until commit.

    FOR NO KEY UPDATE does not block inserts that reference the row.
    """
    row: TableT | None = (await session.exec(build_lock_statement(table), params={"row_id": row_id})).first()
    if row is None:
        raise NotFoundError(f"{table.__name__} id={row_id} does not exist")
    return row


async def lock_key(session: AsyncSession, key: str) -> None:
    """Hold an advisory lock on `key` until commit, where no row exists yet that could be locked."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def flush_changes(session: AsyncSession, errors_by_constraint: Mapping[str, ApiError]) -> None:
    """Flush `session`, raising the mapped error if a constraint in `errors_by_constraint` is violated."""
    try:
        await session.flush()
    except IntegrityError as error:
        constraint_name = error.orig.diag.constraint_name if isinstance(error.orig, DriverIntegrityError) else None
        if constraint_name is not None and constraint_name in errors_by_constraint:
            raise errors_by_constraint[constraint_name] from error
        raise
