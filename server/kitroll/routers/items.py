from uuid import UUID

from fastapi import APIRouter

from kitroll.dependencies import Database, OwnerId
from kitroll.schemas.base import Batch
from kitroll.schemas.changes import Changes
from kitroll.schemas.items import Item, ItemCreate, ItemUpdate
from kitroll.services import item_creation, items

router = APIRouter(tags=["items"])


@router.get("/inventory")
def list_inventory(owner_id: OwnerId, database: Database) -> list[Item]:
    with database.begin() as session:
        return items.list_inventory(session, owner_id)


@router.get("/events/{event_id}/items")
def list_items(event_id: UUID, owner_id: OwnerId, database: Database) -> list[Item]:
    with database.begin() as session:
        return items.list_items(session, owner_id, event_id)


@router.post("/events/{event_id}/items")
def create_items(
    event_id: UUID, body: Batch[ItemCreate], owner_id: OwnerId, database: Database
) -> Changes:
    with database.begin() as session:
        return item_creation.create_items(session, owner_id, event_id, body)


@router.patch("/events/{event_id}/items/{item_id}")
def update_item(
    event_id: UUID, item_id: UUID, body: ItemUpdate, owner_id: OwnerId, database: Database
) -> Changes:
    with database.begin() as session:
        return items.update_item(session, owner_id, event_id, item_id, body)


@router.delete("/events/{event_id}/items/{item_id}")
def delete_item(event_id: UUID, item_id: UUID, owner_id: OwnerId, database: Database) -> Changes:
    with database.begin() as session:
        return items.delete_item(session, owner_id, event_id, item_id)
