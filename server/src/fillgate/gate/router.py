from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from fillgate.access.actor import Actor
from fillgate.access.dependencies import EntryActor, require_role
from fillgate.access.models import Role
from fillgate.core.database import SessionDep
from fillgate.core.replays import describe_replay, set_creation_status
from fillgate.gate import queries, service
from fillgate.gate.schemas import GateEntryCreate, GateEntryPage, GateEntryQuery, GateEntrySummary

router = APIRouter(tags=["gate"])

GateEntryReaderActor = Annotated[Actor, Depends(require_role(Role.INCHARGE, Role.ENTRY, Role.FILLER))]


@router.post(
    "/gate-entries",
    status_code=201,
    responses=describe_replay(GateEntrySummary),
)
async def create_gate_entry(
    session: SessionDep, actor: EntryActor, body: GateEntryCreate, response: Response
) -> GateEntrySummary:
    entry, is_replay = await service.create_gate_entry(session, actor, body)
    set_creation_status(response, is_replay=is_replay)
    return entry


@router.get("/gate-entries")
async def list_gate_entries(
    session: SessionDep, actor: GateEntryReaderActor, query: Annotated[GateEntryQuery, Query()]
) -> GateEntryPage:
    return await queries.list_gate_entries(session, actor, query)


@router.post("/gate-entries/{gate_entry_id}/close")
async def close_gate_entry(session: SessionDep, actor: GateEntryReaderActor, gate_entry_id: UUID) -> GateEntrySummary:
    return await service.close_gate_entry(session, actor, gate_entry_id)
