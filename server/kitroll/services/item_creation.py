from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitroll import limits, models
from kitroll.enums import ItemState
from kitroll.errors import ErrorCode, RequestError
from kitroll.schemas.changes import Changes
from kitroll.schemas.items import ItemCreate
from kitroll.services import records
from kitroll.services.event_queries import get_event
from kitroll.services.event_write import EventWrite, check_event_limit
from kitroll.services.items import change_item, lock_owned_photos
from kitroll.services.users import lock_user


class LabelRegistry:
    """Where the owner already uses `label_codes`, seen from one event."""

    def __init__(self, write: EventWrite, label_codes: list[str]) -> None:
        item = models.Item
        rows = write.session.execute(
            select(item.id, item.event_id, item.label_code, item.deleted_at).where(
                item.owner_id == write.owner_id, item.label_code.in_(label_codes)
            )
        ).all()
        self._item_ids_by_code = {
            row.label_code: row.id for row in rows if row.event_id == write.event_id
        }
        self._codes_in_other_events = {
            row.label_code for row in rows if row.event_id != write.event_id and not row.deleted_at
        }

    def reserve_code(self, request: ItemCreate) -> None:
        code = request.label_code
        if code in self._item_ids_by_code:
            is_taken = self._item_ids_by_code[code] != request.id
        else:
            is_taken = code in self._codes_in_other_events and not request.reuses_label
        if is_taken:
            raise RequestError(
                ErrorCode.LABEL_CODE_TAKEN,
                f"labelCode {code} belongs to another item",
                record_id=request.id,
            )
        self._item_ids_by_code[code] = request.id


def create_items(
    session: Session, owner_id: UUID, event_id: UUID, requests: list[ItemCreate]
) -> Changes:
    # Label codes are unique across the owner's events, which the event's lock does not cover.
    lock_user(session, owner_id)
    write = EventWrite(session, owner_id, event_id)
    item_ids = [request.id for request in requests]
    items = records.find_stored_rows(session, models.Item, event_id, item_ids)
    labels = LabelRegistry(write, [request.label_code for request in requests])
    photo_ids = [request.photo_id for request in requests if request.photo_id]
    owned_photo_ids = lock_owned_photos(session, owner_id, photo_ids)
    item_count = get_event(session, owner_id, event_id).item_count
    for request in requests:
        if not is_resend(request, items.get(request.id)):
            write.begin_change(request.id)
            labels.reserve_code(request)
            item_count += 1
            check_event_limit(item_count, limits.MAX_ITEMS_PER_EVENT, "items", request.id)
            items[request.id] = store_item(write, request, items.get(request.id), owned_photo_ids)
        record_creation_id(items[request.id], request.creation_id)
    return write.finish(items=items.values())


def is_resend(request: ItemCreate, stored_item: models.Item | None) -> bool:
    """Tell a repeated request from one that adds a new item or restores a deleted one."""
    if stored_item is None:
        return False
    return stored_item.deleted_at is None or request.creation_id in stored_item.creation_ids


def store_item(
    write: EventWrite,
    request: ItemCreate,
    tombstone: models.Item | None,
    owned_photo_ids: set[UUID],
) -> models.Item:
    item = tombstone or models.Item(
        event_id=write.event_id, owner_id=write.owner_id, creation_ids=[]
    )
    change_item(write, item, request.model_dump(exclude={"reuses_label", "creation_id"}))
    item.photo_id = request.photo_id if request.photo_id in owned_photo_ids else None
    item.state = ItemState.AVAILABLE
    item.created_at = write.timestamp
    item.deleted_at = None
    write.session.add(item)
    return item


def record_creation_id(item: models.Item, creation_id: UUID | None) -> None:
    if creation_id and creation_id not in item.creation_ids:
        item.creation_ids = [*item.creation_ids, creation_id]
