from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response, UploadFile

from fillgate.access.actor import Actor
from fillgate.access.dependencies import (
    AdminActor,
    AdminOrRegistrarActor,
    AnyActor,
    InchargeActor,
    RegistrarActor,
    require_role,
)
from fillgate.access.models import Role
from fillgate.core.database import SessionDep
from fillgate.core.pagination import Page
from fillgate.core.replays import describe_replay, set_creation_status
from fillgate.vehicles import details, photos, registration, search, updates
from fillgate.vehicles.schemas import (
    PhotoQuery,
    RegNumberAvailability,
    RegNumberAvailabilityQuery,
    VehicleCounts,
    VehicleCreate,
    VehicleDetail,
    VehicleFilterQuery,
    VehicleQuery,
    VehicleReasonRequest,
    VehicleSummary,
    VehicleTagRequest,
    VehicleUpdate,
    VehicleVersionRequest,
)
from fillgate.vehicles.transitions import APPROVE, REINSTATE, REJECT, RESUBMIT, SUSPEND, apply_transition

router = APIRouter(tags=["vehicles"])

VehicleReaderActor = Annotated[Actor, Depends(require_role(Role.ADMIN, Role.REGISTRAR, Role.INCHARGE))]

# A photo's content never changes. `Vary` prevents a cache from serving it to a request without the same token.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.get("/vehicles")
async def list_vehicles(
    session: SessionDep, actor: VehicleReaderActor, query: Annotated[VehicleQuery, Query()]
) -> Page[VehicleSummary]:
    return await search.list_vehicles(session, actor, query)


@router.post("/vehicles", status_code=201, responses=describe_replay(VehicleDetail))
async def create_vehicle(
    session: SessionDep, actor: RegistrarActor, body: VehicleCreate, response: Response
) -> VehicleDetail:
    """A known `clientKey` returns its vehicle unchanged, even if the other fields differ."""
    if vehicle := await registration.find_replayed_vehicle(session, actor, body.client_key):
        set_creation_status(response, is_replay=True)
        return vehicle
    return await registration.create_vehicle(session, actor, body)


@router.get("/vehicles/counts")
async def count_vehicles(
    session: SessionDep, actor: VehicleReaderActor, query: Annotated[VehicleFilterQuery, Query()]
) -> VehicleCounts:
    return await search.count_vehicles(session, actor, query)


@router.get("/vehicles/reg-number-availability")
async def get_reg_number_availability(
    session: SessionDep, _actor: AdminOrRegistrarActor, query: Annotated[RegNumberAvailabilityQuery, Query()]
) -> RegNumberAvailability:
    return await search.get_reg_number_availability(session, query)


@router.get("/vehicles/{vehicle_id}")
async def get_vehicle(session: SessionDep, actor: VehicleReaderActor, vehicle_id: UUID) -> VehicleDetail:
    return await details.get_vehicle(session, actor, vehicle_id)


@router.patch("/vehicles/{vehicle_id}")
async def update_vehicle(
    session: SessionDep, actor: AdminOrRegistrarActor, vehicle_id: UUID, body: VehicleUpdate
) -> VehicleDetail:
    return await updates.update_vehicle(session, actor, vehicle_id, body)


@router.post("/vehicles/{vehicle_id}/approve")
async def approve_vehicle(
    session: SessionDep, actor: InchargeActor, vehicle_id: UUID, body: VehicleVersionRequest
) -> VehicleDetail:
    return await apply_transition(session, actor, vehicle_id, APPROVE, body.version)


@router.post("/vehicles/{vehicle_id}/reject")
async def reject_vehicle(
    session: SessionDep, actor: InchargeActor, vehicle_id: UUID, body: VehicleReasonRequest
) -> VehicleDetail:
    return await apply_transition(session, actor, vehicle_id, REJECT, body.version, body.reason)


@router.post("/vehicles/{vehicle_id}/resubmit")
async def resubmit_vehicle(
    session: SessionDep, actor: AdminOrRegistrarActor, vehicle_id: UUID, body: VehicleVersionRequest
) -> VehicleDetail:
    return await apply_transition(session, actor, vehicle_id, RESUBMIT, body.version)


@router.post("/vehicles/{vehicle_id}/suspend")
async def suspend_vehicle(
    session: SessionDep, actor: AdminActor, vehicle_id: UUID, body: VehicleReasonRequest
) -> VehicleDetail:
    return await apply_transition(session, actor, vehicle_id, SUSPEND, body.version, body.reason)


@router.post("/vehicles/{vehicle_id}/reinstate")
async def reinstate_vehicle(
    session: SessionDep, actor: AdminActor, vehicle_id: UUID, body: VehicleVersionRequest
) -> VehicleDetail:
    return await apply_transition(session, actor, vehicle_id, REINSTATE, body.version)


@router.put("/vehicles/{vehicle_id}/tag")
async def replace_vehicle_tag(
    session: SessionDep, actor: AdminOrRegistrarActor, vehicle_id: UUID, body: VehicleTagRequest
) -> VehicleDetail:
    return await updates.replace_tag(session, actor, vehicle_id, body)


@router.post(
    "/vehicles/{vehicle_id}/photos",
    status_code=201,
    responses=describe_replay(VehicleDetail),
    max_body_size=photos.MAX_PHOTO_REQUEST_BYTES,
)
async def upload_vehicle_photo(
    session: SessionDep, actor: AdminOrRegistrarActor, vehicle_id: UUID, file: UploadFile, response: Response
) -> VehicleDetail:
    """Accepts a JPEG, PNG or WebP image of at most 5 MB and 25 megapixels."""
    is_added = await photos.add_photo(session, actor, vehicle_id, await file.read())
    set_creation_status(response, is_replay=not is_added)
    return await details.get_vehicle(session, actor, vehicle_id)


@router.get(
    "/vehicles/{vehicle_id}/photos/{photo_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def get_vehicle_photo(
    session: SessionDep, _actor: AnyActor, vehicle_id: UUID, photo_id: UUID, query: Annotated[PhotoQuery, Query()]
) -> Response:
    content = await photos.read_photo(session, vehicle_id, photo_id, query.size)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)


@router.delete("/vehicles/{vehicle_id}/photos/{photo_id}")
async def delete_vehicle_photo(
    session: SessionDep, actor: AdminOrRegistrarActor, vehicle_id: UUID, photo_id: UUID
) -> VehicleDetail:
    return await photos.remove_photo(session, actor, vehicle_id, photo_id)
