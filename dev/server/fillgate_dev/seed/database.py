"""Fills an empty database with a working company."""

from datetime import datetime

from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.models import User
from fillgate.auth.passwords import hash_password
from fillgate_dev.seed.accounts import add_accounts, add_ledger, update_running_balances
from fillgate_dev.seed.corrections import apply_corrections, plan_corrections
from fillgate_dev.seed.dataset import Dataset
from fillgate_dev.seed.fills import add_fills, insert_daily_sales
from fillgate_dev.seed.gate_entries import add_open_entries, add_rejected_entries
from fillgate_dev.seed.handovers import add_handovers
from fillgate_dev.seed.stations import add_stations
from fillgate_dev.seed.users import LOGIN_PASSWORD, add_admin, add_staff
from fillgate_dev.seed.vehicles import add_vehicles
from fillgate_dev.seed.visits import plan_visits


class DatabaseNotEmptyError(Exception):
    pass


async def seed_database(session: AsyncSession, now: datetime) -> None:
    """Add the company and its history up to `now` to the transaction of `session`."""
    if await session.scalar(select(User.id).limit(1)) is not None:
        raise DatabaseNotEmptyError("the seed requires a database without users")

    dataset = Dataset(now)
    admin = add_admin(dataset, await hash_password(LOGIN_PASSWORD))
    stations = add_stations(dataset, admin)
    add_staff(dataset, admin, stations)
    accounts = add_accounts(dataset, admin)
    vehicles = add_vehicles(dataset, admin, stations, accounts)

    visits = plan_visits(dataset, stations, vehicles)
    fills = add_fills(dataset, visits)
    add_rejected_entries(dataset, visits)
    add_open_entries(dataset, vehicles)
    for account in accounts.values():
        add_ledger(dataset, admin, account, [fill for fill in fills if fill.account_id == account.id])
    corrections = plan_corrections(dataset, stations["IKJ"], fills)
    add_handovers(dataset, stations, fills, corrections)
    await insert_rows(session, dataset)
    await insert_daily_sales(session)

    await apply_corrections(session, stations["IKJ"], corrections)
    await update_running_balances(session)


async def insert_rows(session: AsyncSession, dataset: Dataset) -> None:
    """Insert the rows of `dataset`, referenced tables first."""
    for table in SQLModel.metadata.sorted_tables:
        session.add_all(dataset.rows_by_table[table.name])
        await session.flush()
