"""Live updates on `WS /events`.

The client sends its session token as the first text message, within 10 seconds. Later messages are ignored.

The server sends JSON:

    {"type": "subscribed", "heartbeatIntervalSeconds": 20}
        The first message. Earlier events are not replayed, so the client refetches.
    {"topic": "gate_entry", "locationId": "<uuid>"}
        A record of that kind changed, so the client refetches. A null `locationId` applies to every location.
        Equal events that are still queued are sent once.
    {"type": "heartbeat"}
        Sent at the announced interval. The client reconnects if it stops arriving.

Close codes:

    4401  The token is invalid, or its session is revoked or expired.
    4403  The user is disabled.
    4408  No token arrived within the timeout.
    4409  The user's role or locations changed. The client reloads `/me` and reconnects.
    4503  Redis or PostgreSQL is unavailable. The client polls and reconnects with backoff.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect

from fillgate.events import service
from fillgate.events.broadcaster import Broadcaster
from fillgate.events.errors import SocketCloseError


@asynccontextmanager
async def manage_broadcaster(app: FastAPI) -> AsyncIterator[None]:
    """Run the Redis subscriber. This lifespan is nested in the application's, which owns `app.state.redis`."""
    app.state.broadcaster = Broadcaster(app.state.redis)
    subscriber_task = asyncio.create_task(app.state.broadcaster.run_subscriber())
    yield
    subscriber_task.cancel()
    with suppress(asyncio.CancelledError):
        await subscriber_task


router = APIRouter(tags=["events"], lifespan=manage_broadcaster)


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await service.serve_socket(websocket, websocket.app.state.broadcaster)
        except SocketCloseError as error:
            await websocket.close(error.code, str(error))
