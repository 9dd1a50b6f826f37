from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fillgate.access.dependencies import AdminActor, AnyActor
from fillgate.core.database import SessionDep
from fillgate.core.pagination import Page, PageQuery
from fillgate.core.settings import SettingsDep
from fillgate.locations import dispensers, prices, service
from fillgate.locations.schemas import (
    ArmCreate,
    ArmDetail,
    ArmUpdate,
    DispenserCreate,
    DispenserSummary,
    DispenserUpdate,
    LocationCreate,
    LocationDetail,
    LocationListItem,
    LocationQuery,
    LocationUpdate,
    PriceCreate,
    PriceDetail,
)

router = APIRouter(tags=["locations"])


@router.get("/locations")
async def list_locations(
    session: SessionDep, actor: AnyActor, query: Annotated[LocationQuery, Query()]
) -> Page[LocationListItem]:
    return await service.list_locations(session, actor, query)


@router.post("/locations", status_code=201)
async def create_location(
    session: SessionDep, settings: SettingsDep, actor: AdminActor, body: LocationCreate
) -> LocationDetail:
    return await service.create_location(session, actor, body, settings.currency)


@router.get("/locations/{location_id}")
async def get_location(session: SessionDep, actor: AnyActor, location_id: UUID) -> LocationDetail:
    return await service.get_location(session, actor, location_id)


@router.patch("/locations/{location_id}")
async def update_location(
    session: SessionDep, actor: AdminActor, location_id: UUID, body: LocationUpdate
) -> LocationDetail:
    return await service.update_location(session, actor, location_id, body)


@router.get("/locations/{location_id}/prices")
async def list_prices(
    session: SessionDep, actor: AnyActor, location_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[PriceDetail]:
    return await prices.list_prices(session, actor, location_id, query)


@router.post("/locations/{location_id}/prices", status_code=201)
async def create_price(
    session: SessionDep, settings: SettingsDep, actor: AdminActor, location_id: UUID, body: PriceCreate
) -> PriceDetail:
    return await prices.create_price(session, actor, location_id, body, settings.currency)


@router.post("/prices/{price_id}/cancel")
async def cancel_price(session: SessionDep, actor: AdminActor, price_id: UUID) -> PriceDetail:
    return await prices.cancel_price(session, actor, price_id)


@router.post("/locations/{location_id}/dispensers", status_code=201)
async def create_dispenser(
    session: SessionDep, actor: AdminActor, location_id: UUID, body: DispenserCreate
) -> DispenserSummary:
    return await dispensers.create_dispenser(session, actor, location_id, body)


@router.patch("/dispensers/{dispenser_id}")
async def update_dispenser(
    session: SessionDep, actor: AdminActor, dispenser_id: UUID, body: DispenserUpdate
) -> DispenserSummary:
    return await dispensers.update_dispenser(session, actor, dispenser_id, body)


@router.post("/dispensers/{dispenser_id}/arms", status_code=201)
async def create_arm(session: SessionDep, actor: AdminActor, dispenser_id: UUID, body: ArmCreate) -> ArmDetail:
    return await dispensers.create_arm(session, actor, dispenser_id, body)


@router.patch("/arms/{arm_id}")
async def update_arm(session: SessionDep, actor: AdminActor, arm_id: UUID, body: ArmUpdate) -> ArmDetail:
    return await dispensers.update_arm(session, actor, arm_id, body)
