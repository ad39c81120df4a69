import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from kitroll.context import AppContext
from kitroll.database import UNAVAILABLE_ERRORS
from kitroll.dependencies import Context
from kitroll.errors import RequestError
from kitroll.schemas.live import EventChanged, LiveAuthentication
from kitroll.services import sessions
from kitroll.services.live import CloseCode, Subscription

HANDSHAKE_TIMEOUT_SECONDS = 15

router = APIRouter()


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(websocket, context)
        except (RequestError, ValidationError):
            close_code = CloseCode.UNAUTHORIZED
        except (TimeoutError, *UNAVAILABLE_ERRORS):
            # Not UNAUTHORIZED, which would sign out a client whose network is only slow.
            close_code = CloseCode.SERVICE_RESTART
        await websocket.close(close_code)


async def serve_socket(websocket: WebSocket, context: AppContext) -> CloseCode:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        authentication = LiveAuthentication.model_validate_json(await receive_text(websocket))
        await context.listener.connected.wait()
    principal = sessions.decode_token(context.settings, authentication.token)
    # Subscribing before the session check leaves no interval in which a revocation is missed.
    with context.listener.subscribe(principal) as subscription:
        await run_in_threadpool(sessions.verify_session, context.database, principal)
        await websocket.send_json({"type": "ready"})
        return await forward_until_closed(websocket, subscription)


async def forward_until_closed(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    tasks = [
        asyncio.create_task(forward_changes(websocket, subscription)),
        asyncio.create_task(discard_messages(websocket)),
    ]
    try:
        return await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()


async def forward_changes(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    while isinstance(message := await subscription.messages.get(), EventChanged):
        await websocket.send_json({"eventId": str(message.event_id), "revision": message.revision})
    return message


async def discard_messages(websocket: WebSocket) -> CloseCode:
    """Read until WebSocketDisconnect is raised: only a reader learns that the client has left."""
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Like WebSocket.receive_text, but a binary frame reads as "" instead of raising KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
