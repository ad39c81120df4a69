from uuid import UUID

from pydantic import MISSING

from kitroll.errors import ErrorCode
from kitroll.schemas.base import Schema


class ApiError(Schema):
    code: ErrorCode
    message: str
    record_id: UUID | MISSING = MISSING
    fields: dict[str, str] | MISSING = MISSING
