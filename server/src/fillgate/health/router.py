from fastapi import APIRouter, Request

from fillgate.core.database import SessionDep
from fillgate.health import service
from fillgate.health.schemas import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: SessionDep, request: Request) -> Health:
    """200 while PostgreSQL answers, otherwise 503. Without Redis, only mail and live updates stop."""
    return await service.get_health(session, request.app.state.redis)
