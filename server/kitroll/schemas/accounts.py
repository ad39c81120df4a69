from datetime import datetime
from uuid import UUID

from kitroll.enums import AuthMethod, Plan
from kitroll.schemas.base import Schema, Timestamp


class User(Schema):
    id: UUID
    email: str | None
    auth_method: AuthMethod
    created_at: datetime


class Entitlement(Schema):
    active: bool
    plan: Plan | None
    expires_at: Timestamp | None


class Account(User):
    entitlement: Entitlement
