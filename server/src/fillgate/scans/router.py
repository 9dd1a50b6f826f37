from typing import Annotated

from fastapi import APIRouter, Depends, Query

from fillgate.access.actor import Actor
from fillgate.access.dependencies import FillerActor, require_role
from fillgate.access.models import Role
from fillgate.core.database import SessionDep
from fillgate.scans import arm_scan, queue, vehicle_scan
from fillgate.scans.schemas import ArmScan, ArmScanQuery, Queue, QueueQuery, VehicleScan, VehicleScanQuery

router = APIRouter(tags=["scans"])

VehicleScannerActor = Annotated[Actor, Depends(require_role(Role.ADMIN, Role.REGISTRAR, Role.ENTRY, Role.FILLER))]


@router.get("/scans/vehicle")
async def scan_vehicle(
    session: SessionDep, actor: VehicleScannerActor, query: Annotated[VehicleScanQuery, Query()]
) -> VehicleScan:
    return await vehicle_scan.scan_vehicle(session, actor, query)


@router.get("/scans/arm")
async def scan_arm(session: SessionDep, actor: FillerActor, query: Annotated[ArmScanQuery, Query()]) -> ArmScan:
    return await arm_scan.scan_arm(session, actor, query)


@router.get("/queue")
async def get_queue(session: SessionDep, actor: FillerActor, query: Annotated[QueueQuery, Query()]) -> Queue:
    return await queue.get_queue(session, actor, query.location_id)
