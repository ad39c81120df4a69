from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from kitroll import models
from kitroll.enums import ItemState
from kitroll.errors import ErrorCode, RequestError
from kitroll.schemas.changes import Changes
from kitroll.schemas.items import Item, ItemUpdate
from kitroll.services import records
from kitroll.services.event_queries import get_event
from kitroll.services.event_write import EventWrite


def select_items(event_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        records.select_fields(models.Item, Item)
        .where(models.Item.event_id == event_id)
        .order_by(models.Item.created_at, models.Item.name)
    )


def list_items(session: Session, owner_id: UUID, event_id: UUID) -> list[Item]:
    event = get_event(session, owner_id, event_id)
    statement = select_items(event.id).where(models.Item.deleted_at.is_(None))
    return records.parse_rows(Item, session.execute(statement))


def list_inventory(session: Session, owner_id: UUID) -> list[Item]:
    """Return the most recently added item of each of the owner's label codes."""
    statement = (
        records.select_fields(models.Item, Item)
        .where(models.Item.owner_id == owner_id, models.Item.deleted_at.is_(None))
        .ext(distinct_on(models.Item.label_code))
        .order_by(models.Item.label_code, models.Item.created_at.desc())
    )
    return records.parse_rows(Item, session.execute(statement))


def update_item(
    session: Session,
    owner_id: UUID,
    event_id: UUID,
    item_id: UUID,
    request: ItemUpdate,
    idempotency_key: UUID | None = None,
) -> Changes:
    write = EventWrite(session, owner_id, event_id, idempotency_key)
    item = records.get_row(session, models.Item, event_id, item_id, include_deleted=write.is_resend)
    values = records.get_changed_values(item, get_column_values(session, item, request))
    if values and not write.is_resend:
        write.begin_change(item_id)
        if "state" in values:
            check_not_on_loan(item)
        change_item(write, item, values)
    return write.finish(items=[item])


def delete_item(
    session: Session,
    owner_id: UUID,
    event_id: UUID,
    item_id: UUID,
    idempotency_key: UUID | None = None,
) -> Changes:
    write = EventWrite(session, owner_id, event_id, idempotency_key)
    item = records.get_row(session, models.Item, event_id, item_id, include_deleted=True)
    if item.deleted_at is None and not write.is_resend:
        write.begin_change(item_id)
        check_not_on_loan(item)
        change_item(write, item, {"deleted_at": write.timestamp})
    return write.finish(items=[item])


def change_item(write: EventWrite, item: models.Item, values: dict[str, Any]) -> None:
    records.assign_values(item, values)
    item.updated_at = write.timestamp
    item.revision = write.revision


def lock_owned_photos(session: Session, owner_id: UUID, photo_ids: list[UUID]) -> set[UUID]:
    """Return the `photo_ids` that the owner has, locked against cleanup until the commit."""
    statement = (
        select(models.Photo.id)
        .where(models.Photo.owner_id == owner_id, models.Photo.id.in_(photo_ids))
        .with_for_update(read=True, key_share=True)
    )
    return set(session.scalars(statement))


def get_column_values(session: Session, item: models.Item, request: ItemUpdate) -> dict[str, Any]:
    values = request.model_dump(exclude={"is_retired"})
    if request.is_retired is True:
        values["state"] = ItemState.RETIRED
    elif request.is_retired is False and item.state is ItemState.RETIRED:
        values["state"] = ItemState.AVAILABLE
    # A queued write can outlive its photo, which is no reason to refuse its other fields.
    photo_id = values.get("photo_id")
    if photo_id and not lock_owned_photos(session, item.owner_id, [photo_id]):
        values["photo_id"] = None
    return values


def check_not_on_loan(item: models.Item) -> None:
    if item.state is ItemState.ON_LOAN:
        raise RequestError(ErrorCode.ITEM_ON_LOAN, f"Item {item.id} is on loan", record_id=item.id)
