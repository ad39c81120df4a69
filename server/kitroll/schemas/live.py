from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kitroll.schemas.auth import Token
from kitroll.schemas.base import RequestSchema, Schema


class LiveAuthentication(RequestSchema):
    token: Token


class EventChanged(Schema):
    """`revision` is None when the event was deleted."""

    type: Literal["event_changed"] = "event_changed"
    owner_id: UUID
    event_id: UUID
    revision: int | None


class SessionRevoked(Schema):
    type: Literal["session_revoked"] = "session_revoked"
    owner_id: UUID
    session_id: UUID


Notification = Annotated[EventChanged | SessionRevoked, Field(discriminator="type")]
