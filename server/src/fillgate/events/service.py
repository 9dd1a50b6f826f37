"""Serves one socket, from its token to its close."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect
from sqlalchemy import exc

from fillgate.access.actor import Actor
from fillgate.access.service import authenticate_token
from fillgate.core.errors import AccountDisabledError, UnauthenticatedError
from fillgate.core.events import Event
from fillgate.core.schemas import ResponseSchema
from fillgate.events.broadcaster import Broadcaster
from fillgate.events.errors import SocketCloseError
from fillgate.events.schemas import CloseCode, HeartbeatMessage, SubscribedMessage
from fillgate.events.subscription import Signal, Subscription

TOKEN_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20


async def serve_socket(websocket: WebSocket, broadcaster: Broadcaster) -> None:
    token = await receive_token(websocket)
    actor = await authenticate_socket(websocket, token)
    async with broadcaster.open_subscription(actor) as subscription:
        # An access change that was published before the subscription opened produced no signal.
        await verify_access(websocket, token, actor)
        await send_message(websocket, SubscribedMessage(heartbeat_interval_seconds=HEARTBEAT_INTERVAL_SECONDS))
        heartbeat_task = asyncio.create_task(signal_heartbeats(subscription))
        disconnect_task = asyncio.create_task(signal_disconnect(websocket, subscription))
        try:
            await process_items(websocket, token, subscription)
        finally:
            heartbeat_task.cancel()
            disconnect_task.cancel()


async def process_items(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    while True:
        match await subscription.get_item():
            case Event() as event:
                await send_message(websocket, event)
            case Signal.HEARTBEAT_DUE:
                # Detects an expired session, and an access change whose Redis message was dropped.
                await verify_access(websocket, token, subscription.actor)
                await send_message(websocket, HeartbeatMessage())
            case Signal.ACCESS_CHANGED:
                await verify_access(websocket, token, subscription.actor)
            case Signal.REDIS_DISCONNECTED:
                raise SocketCloseError(CloseCode.SERVICE_UNAVAILABLE)
            case Signal.CLIENT_DISCONNECTED:
                return


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
    except TimeoutError as error:
        raise SocketCloseError(CloseCode.TOKEN_TIMEOUT) from error
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    token: str | None = message.get("text")
    if token is None:
        raise SocketCloseError(CloseCode.UNAUTHENTICATED)
    return token


async def authenticate_socket(websocket: WebSocket, token: str) -> Actor:
    """Authenticate in a session of its own, so an idle socket holds no database connection."""
    try:
        async with websocket.app.state.read_session_factory() as session:
            return await authenticate_token(session, websocket.app.state.settings, token)
    except UnauthenticatedError as error:
        raise SocketCloseError(CloseCode.UNAUTHENTICATED) from error
    except AccountDisabledError as error:
        raise SocketCloseError(CloseCode.ACCOUNT_DISABLED) from error
    except (exc.OperationalError, exc.TimeoutError) as error:
        raise SocketCloseError(CloseCode.SERVICE_UNAVAILABLE) from error


async def verify_access(websocket: WebSocket, token: str, actor: Actor) -> None:
    """Raise `SocketCloseError` unless `token` is still valid and grants the rights of `actor`."""
    if (await authenticate_socket(websocket, token)).access_version != actor.access_version:
        raise SocketCloseError(CloseCode.ACCESS_CHANGED)


async def send_message(websocket: WebSocket, message: ResponseSchema) -> None:
    await websocket.send_text(message.model_dump_json(by_alias=True))


async def signal_heartbeats(subscription: Subscription) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        subscription.put_item(Signal.HEARTBEAT_DUE)


async def signal_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    """Discard the client's messages until it disconnects."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.put_item(Signal.CLIENT_DISCONNECTED)
