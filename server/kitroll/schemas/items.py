from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, StringConstraints

from kitroll import limits
from kitroll.enums import ItemCategory, ItemState
from kitroll.schemas.base import WITHOUT_NUL, Name, Notes, RequestSchema, Schema, constrain_text

LabelCode = Annotated[str, StringConstraints(pattern=limits.LABEL_CODE_PATTERN)]
MakeModel = Annotated[str, constrain_text(limits.MAX_MAKE_MODEL_LENGTH), WITHOUT_NUL]
Serial = Annotated[str, constrain_text(limits.MAX_SERIAL_LENGTH), WITHOUT_NUL]


class Item(Schema):
    id: UUID
    event_id: UUID
    owner_id: UUID
    name: str
    category: ItemCategory
    make_model: str
    serial: str
    notes: str
    label_code: str
    state: ItemState
    holder_id: UUID | None
    photo_id: UUID | None
    created_at: datetime
    updated_at: datetime
    revision: int
    deleted_at: datetime | None


class ItemCreate(RequestSchema):
    id: UUID
    name: Name
    category: ItemCategory
    label_code: LabelCode
    make_model: MakeModel = ""
    serial: Serial = ""
    notes: Notes = ""
    photo_id: UUID | None = None
    reuses_label: bool = False
    # `id` is derived from the label, so only this tells a resend from adding a deleted item again.
    creation_id: UUID | None = None


class ItemUpdate(RequestSchema):
    name: Name | MISSING = MISSING
    category: ItemCategory | MISSING = MISSING
    make_model: MakeModel | MISSING = MISSING
    serial: Serial | MISSING = MISSING
    notes: Notes | MISSING = MISSING
    photo_id: UUID | MISSING | None = MISSING
    is_retired: bool | MISSING = MISSING
