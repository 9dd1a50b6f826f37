"""Creates committed rows for tests. Keyword arguments override the model's attributes."""

from datetime import UTC, datetime
from decimal import Decimal
from itertools import count
from uuid import uuid4

from sqlmodel import select

from fillgate.access.models import Role, SignInMethod, User, UserLocation
from fillgate.access.service import create_user_session
from fillgate.accounts.models import AccountEntry, CustomerAccount
from fillgate.core.clock import get_business_date, get_current_time
from fillgate.fills.amounts import calculate_amount_minor
from fillgate.fills.daily_sales import update_daily_sales
from fillgate.fills.models import Fill
from fillgate.fills.receipt_numbers import allocate_receipt_no
from fillgate.gate.models import GateEntry
from fillgate.handovers.models import CashHandover
from fillgate.locations.models import Arm, Dispenser, Location, Price
from fillgate.tags.models import QrTag
from fillgate.vehicles.models import Vehicle

PRICE_PER_KG_MINOR = 50_000
HISTORY_START = datetime(2020, 1, 1, tzinfo=UTC)


class Factory:
    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.settings = settings
        self._sequence = count(1)
        self._default_location = None
        self._default_users = {}

    async def save_row(self, row):
        async with self.session_factory.begin() as session:
            session.add(row)
        return row

    async def update_row(self, row, **values):
        async with self.session_factory.begin() as session:
            return (await session.get(type(row), row.id)).sqlmodel_update(values)

    async def get_row(self, table, row_id):
        async with self.session_factory() as session:
            return await session.get(table, row_id)

    async def reload_row(self, row):
        return await self.get_row(type(row), row.id)

    async def list_rows(self, table, **filters):
        async with self.session_factory() as session:
            statement = select(table).filter_by(**filters).order_by(*table.__table__.primary_key)
            return (await session.exec(statement)).all()

    async def get_default_location(self):
        if self._default_location is None:
            self._default_location = await self.create_location(code="IKJ", name="Ikeja Station")
        return self._default_location

    async def get_default_user(self, role):
        """Return the user that the `<role>_client` fixture is signed in as."""
        if role not in self._default_users:
            self._default_users[role] = await self.create_user(role=role)
        return self._default_users[role]

    async def create_user(self, *, role="filler", locations=None, **values):
        if locations is None:
            locations = [] if role == "admin" else [await self.get_default_location()]
        number = next(self._sequence)
        defaults = {"name": f"{role.title()} {number}", "email": f"{role}{number}@example.com"}
        user = await self.save_row(User(role=Role(role), **defaults | values))
        for location in locations:
            await self.save_row(UserLocation(user_id=user.id, location_id=location.id))
        return user

    async def create_token(self, user, method=SignInMethod.PASSWORD):
        async with self.session_factory.begin() as session:
            return create_user_session(session, self.settings, await session.get(User, user.id), method)

    async def create_location(self, *, price_per_kg_minor=PRICE_PER_KG_MINOR, **values):
        """Create a location with a price, or without one if `price_per_kg_minor` is None."""
        number = next(self._sequence)
        defaults = {"code": f"LOC{number}", "name": f"Station {number}", "time_zone": "Africa/Lagos"}
        location = await self.save_row(Location(**defaults | values))
        if price_per_kg_minor is not None:
            await self.create_price(location, price_per_kg_minor, effective_from=HISTORY_START)
        return location

    async def create_price(self, location, price_per_kg_minor, **values):
        admin = await self.get_default_user("admin")
        defaults = {"currency": self.settings.currency, "effective_from": get_current_time(), "created_by": admin.id}
        return await self.save_row(
            Price(location_id=location.id, price_per_kg_minor=price_per_kg_minor, **defaults | values)
        )

    async def create_arm(self, *, location=None, **values):
        location = location or await self.get_default_location()
        dispenser = await self.save_row(Dispenser(location_id=location.id, label=f"Dispenser {next(self._sequence)}"))
        return await self.save_row(Arm(dispenser_id=dispenser.id, **{"label": "Arm A"} | values))

    async def create_tag(self, **values):
        return await self.save_row(QrTag(**values))

    async def create_account(self, *, kind="advance", balance_minor=0, **values):
        """Create an account whose entries sum to `balance_minor`."""
        account = await self.save_row(CustomerAccount(kind=kind, **{"name": f"Fleet {next(self._sequence)}"} | values))
        if balance_minor:
            await self.create_account_entry(account, balance_minor, note="Opening balance", created_at=HISTORY_START)
        return await self.reload_row(account)

    async def create_account_entry(self, account, amount_minor, **values):
        balance_minor = (await self.reload_row(account)).balance_minor + amount_minor
        await self.update_row(account, balance_minor=balance_minor)
        admin = await self.get_default_user("admin")
        defaults = {"kind": "adjustment", "created_by": admin.id, "balance_after_minor": balance_minor}
        return await self.save_row(AccountEntry(account_id=account.id, amount_minor=amount_minor, **defaults | values))

    async def create_vehicle(self, *, location=None, account=None, **values):
        """Create an approved vehicle. Its payload is `f"VT:{vehicle.tag_id}"`."""
        defaults = {
            "tag_id": uuid4(),
            "location_id": (location or await self.get_default_location()).id,
            "account_id": account.id if account else None,
            "reg_number": f"KJA-{next(self._sequence):03}-XA",
            "owner_name": "Metro Cabs Ltd",
            "owner_phone": "08000000117",
            "type": "car",
            "make_model": "Toyota Corolla",
            "cylinder_kg": Decimal(14),
            "status": "approved",
            "submitted_by": (await self.get_default_user("registrar")).id,
        }
        vehicle = Vehicle(**defaults | values)
        await self.create_tag(id=vehicle.tag_id, vehicle_id=vehicle.id)
        return await self.save_row(vehicle)

    async def create_gate_entry(self, *, vehicle=None, location=None, **values):
        """Create an open entry."""
        defaults = {
            "vehicle_id": (vehicle or await self.create_vehicle()).id,
            "location_id": (location or await self.get_default_location()).id,
            "decision": "allowed",
            "state": "open",
            "by_user": (await self.get_default_user("entry")).id,
        }
        return await self.save_row(GateEntry(**defaults | values))

    async def build_fill_request(
        self, *, location=None, account=None, vehicle=None, gate_entry=None, quantity_kg="10.5", payment_type="cash"
    ):
        """Return a valid `POST /fills` body for an admitted vehicle."""
        if gate_entry is None:
            vehicle = vehicle or await self.create_vehicle(account=account)
            gate_entry = await self.create_gate_entry(vehicle=vehicle, location=location)
        return {
            "clientKey": str(uuid4()),
            "gateEntryId": str(gate_entry.id),
            "armId": str((await self.create_arm(location=location)).id),
            "quantityKg": quantity_kg,
            "paymentType": payment_type,
            "expectedPricePerKgMinor": PRICE_PER_KG_MINOR,
        }

    async def create_fill(
        self, *, location=None, filler=None, vehicle=None, account=None, quantity_kg="10.5", **values
    ):
        """Create a completed fill. It is paid from `account` if one is given, otherwise in cash."""
        location = location or await self.get_default_location()
        filler = filler or await self.get_default_user("filler")
        vehicle = vehicle or await self.create_vehicle(account=account)
        at = values.pop("at", get_current_time())
        business_date = get_business_date(at, location.time_zone)
        gate_entry = await self.create_gate_entry(vehicle=vehicle, location=location, state="filled", at=at)
        arm = await self.create_arm(location=location)
        defaults = {
            "client_key": uuid4(),
            "gate_entry_id": gate_entry.id,
            "vehicle_id": vehicle.id,
            "location_id": location.id,
            "arm_id": arm.id,
            "quantity_kg": Decimal(quantity_kg),
            "price_per_kg_minor": PRICE_PER_KG_MINOR,
            "amount_minor": calculate_amount_minor(Decimal(quantity_kg), PRICE_PER_KG_MINOR),
            "payment_type": account.kind if account else "cash",
            "receipt_no": await self._allocate_receipt_no(location, business_date),
            "business_date": business_date,
            "by_user": filler.id,
            "at": at,
            "location_name": location.name,
            "time_zone": location.time_zone,
            "currency": self.settings.currency,
            "reg_number": vehicle.reg_number,
            "dispenser_label": "Dispenser 1",
            "arm_label": arm.label,
            "filler_name": filler.name,
        }
        fill = await self.save_row(Fill(**defaults | values))
        if fill.voided_at is None:
            async with self.session_factory.begin() as session:
                await update_daily_sales(session, fill)
        if account is None:
            return fill
        change_minor = fill.amount_minor if account.kind == "credit" else -fill.amount_minor
        entry = await self.create_account_entry(account, change_minor, kind="fill", fill_id=fill.id, created_at=at)
        return await self.update_row(
            fill, account_id=account.id, account_name=account.name, balance_after_minor=entry.balance_after_minor
        )

    async def create_handover(self, **values):
        """Create a handover of the default Filler without a difference. The caller assigns its fills."""
        defaults = {
            "location_id": (await self.get_default_location()).id,
            "filler_id": (await self.get_default_user("filler")).id,
            "by_user": (await self.get_default_user("incharge")).id,
            "fill_count": 1,
            "expected_minor": 525_000,
            "cash_counted_minor": 525_000,
            "slips_minor": 0,
        }
        return await self.save_row(CashHandover(**defaults | values))

    async def _allocate_receipt_no(self, location, business_date):
        async with self.session_factory.begin() as session:
            return await allocate_receipt_no(session, location, business_date)
