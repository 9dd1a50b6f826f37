"""Stores, reads and removes a vehicle's photos."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256
from uuid import UUID

from sqlmodel import col, delete, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.audit.models import AuditAction
from fillgate.core.database import get_row
from fillgate.core.errors import NotFoundError, PayloadTooLargeError
from fillgate.vehicles.changes import lock_vehicle, save_next_version
from fillgate.vehicles.details import get_vehicle
from fillgate.vehicles.errors import PhotoLimitReachedError
from fillgate.vehicles.images import encode_photo
from fillgate.vehicles.models import Vehicle, VehiclePhoto
from fillgate.vehicles.schemas import PhotoSize, VehicleDetail

MAX_PHOTO_COUNT = 3
MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PHOTO_REQUEST_BYTES = 6 * 1024 * 1024

# A decoded image of 25 megapixels takes 100 MB, so the worker count bounds the process's memory.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def has_upload(session: AsyncSession, vehicle_id: UUID, upload_sha256: str) -> bool:
    upload = exists().where(
        col(VehiclePhoto.vehicle_id) == vehicle_id, col(VehiclePhoto.upload_sha256) == upload_sha256
    )
    return (await session.exec(select(upload))).one()


async def add_photo(session: AsyncSession, actor: Actor, vehicle_id: UUID, content: bytes) -> bool:
    """Store `content` as the vehicle's last photo. Return False if the vehicle already has that upload."""
    actor.require_location((await get_row(session, Vehicle, vehicle_id)).location_id)
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"file of {len(content)} bytes exceeds the limit of {MAX_PHOTO_BYTES} bytes")
    # Returns the connection to the pool, so uploads that wait for a worker do not block other requests.
    await session.rollback()
    encoded = await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, encode_photo, content)
    upload_sha256 = sha256(content).hexdigest()

    vehicle = await lock_vehicle(session, actor, vehicle_id)
    if await has_upload(session, vehicle_id, upload_sha256):
        return False
    if len(vehicle.photo_ids) >= MAX_PHOTO_COUNT:
        raise PhotoLimitReachedError(f"vehicle_id={vehicle_id} has reached the limit of {MAX_PHOTO_COUNT} photos")
    photo = VehiclePhoto(
        vehicle_id=vehicle_id, upload_sha256=upload_sha256, image=encoded.image, thumbnail=encoded.thumbnail
    )
    session.add(photo)
    vehicle.photo_ids = [*vehicle.photo_ids, photo.id]
    await save_next_version(session, actor, vehicle, AuditAction.VEHICLE_PHOTO_ADDED)
    return True


async def read_photo(session: AsyncSession, vehicle_id: UUID, photo_id: UUID, size: PhotoSize) -> bytes:
    column = VehiclePhoto.thumbnail if size is PhotoSize.THUMBNAIL else VehiclePhoto.image
    statement = select(column).where(VehiclePhoto.id == photo_id, VehiclePhoto.vehicle_id == vehicle_id)
    content = (await session.exec(statement)).first()
    if content is None:
        raise NotFoundError(f"vehicle_id={vehicle_id} has no photo_id={photo_id}")
    return content


async def remove_photo(session: AsyncSession, actor: Actor, vehicle_id: UUID, photo_id: UUID) -> VehicleDetail:
    vehicle = await lock_vehicle(session, actor, vehicle_id)
    if photo_id not in vehicle.photo_ids:
        raise NotFoundError(f"vehicle_id={vehicle_id} has no photo_id={photo_id}")
    await session.exec(delete(VehiclePhoto).where(col(VehiclePhoto.id) == photo_id))
    vehicle.photo_ids = [stored_id for stored_id in vehicle.photo_ids if stored_id != photo_id]
    await save_next_version(session, actor, vehicle, AuditAction.VEHICLE_PHOTO_REMOVED)
    return await get_vehicle(session, actor, vehicle_id)
