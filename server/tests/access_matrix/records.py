"""The records that the requests of `routes.py` address. They belong to the default location and default users."""

import secrets
from datetime import timedelta
from uuid import uuid4

from fillgate.auth.codes import issue_code
from fillgate.auth.passwords import hash_password
from fillgate.core.clock import get_current_time
from fillgate.tags.models import TagBatch
from fillgate.vehicles.models import VehiclePhoto
from tests.support.images import build_image


async def create_records(factory):
    """Return the value of each placeholder."""
    values = {"unused_id": uuid4()}
    for create_group in (create_invited_user, create_setup_records, create_vehicles, create_money_records):
        values |= await create_group(factory)
    return values


async def create_invited_user(factory):
    password = secrets.token_urlsafe()
    user = await factory.create_user(password_hash=await hash_password(password))
    async with factory.session_factory.begin() as session:
        code = await issue_code(session, factory.settings, user.id)
    return {"user_id": user.id, "email": user.email, "password": password, "code": code}


async def create_setup_records(factory):
    admin = await factory.get_default_user("admin")
    location = await factory.get_default_location()
    price = await factory.create_price(location, 52_000, effective_from=get_current_time() + timedelta(days=1))
    arm = await factory.create_arm()
    batch = await factory.save_row(TagBatch(tag_count=1, created_by=admin.id))
    await factory.create_tag(batch_id=batch.id)
    return {
        "location_id": location.id,
        "future_price_id": price.id,
        "dispenser_id": arm.dispenser_id,
        "arm_id": arm.id,
        "batch_id": batch.id,
    }


async def create_vehicles(factory):
    vehicle = await factory.create_vehicle()
    image = build_image("blue")
    photo = await factory.save_row(VehiclePhoto(vehicle_id=vehicle.id, upload_sha256="", image=image, thumbnail=image))
    await factory.update_row(vehicle, photo_ids=[photo.id])
    foreign_vehicle = await factory.create_vehicle(location=await factory.create_location())
    return {
        "vehicle_id": vehicle.id,
        "foreign_tag_id": foreign_vehicle.tag_id,
        "photo_id": photo.id,
        "pending_vehicle_id": (await factory.create_vehicle(status="pending")).id,
        "rejected_vehicle_id": (await factory.create_vehicle(status="rejected")).id,
        "suspended_vehicle_id": (await factory.create_vehicle(status="suspended")).id,
        "gate_entry_id": (await factory.create_gate_entry()).id,
    }


async def create_money_records(factory):
    account = await factory.create_account(balance_minor=300_000)
    fill = await factory.create_fill()
    handover = await factory.create_handover()
    await factory.create_fill(handover_id=handover.id, at=fill.at - timedelta(days=7))
    return {
        "account_id": account.id,
        "balance_minor": account.balance_minor,
        "fill_id": fill.id,
        "filler_id": fill.by_user,
        "receipt_no": fill.receipt_no,
        "today": fill.business_date,
        "handover_id": handover.id,
    }
