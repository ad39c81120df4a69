from fastapi import HTTPException, status
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kitroll import limits

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Stops reading a request body as soon as it is known to exceed its limit.

    Starlette's own middleware answers in plain text, which clients cannot tell from a proxy's page.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_body_size(Headers(scope=scope), receive)
        await self._app(scope, receive, send)


def limit_body_size(headers: Headers, receive: Receive) -> Receive:
    is_upload = headers.get("content-type", "").lower().startswith("multipart/form-data")
    max_bytes = limits.MAX_FILE_BYTES if is_upload else limits.MAX_JSON_BYTES
    overhead_bytes = MULTIPART_OVERHEAD_BYTES if is_upload else 0
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes + overhead_bytes:
            # FastAPI turns any other exception that is raised while reading the body into a 400.
            raise HTTPException(
                status.HTTP_413_CONTENT_TOO_LARGE,
                f"Request body exceeds the limit of {max_bytes // limits.MEGABYTE} MB",
            )

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(int(headers.get("content-length", 0)))
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit
