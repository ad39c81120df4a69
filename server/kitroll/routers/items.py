from uuid import UUID

from fastapi import APIRouter

from kitroll.dependencies import IdempotencyKey, Runner
from kitroll.schemas.base import Batch
from kitroll.schemas.changes import Changes
from kitroll.schemas.items import Item, ItemCreate, ItemUpdate
from kitroll.services import item_creation, items

router = APIRouter(tags=["items"])


@router.get("/inventory")
async def list_inventory(runner: Runner) -> list[Item]:
    return await runner.run_service(items.list_inventory)


@router.get("/events/{event_id}/items")
async def list_items(event_id: UUID, runner: Runner) -> list[Item]:
    return await runner.run_service(items.list_items, event_id)


@router.post("/events/{event_id}/items")
async def create_items(event_id: UUID, body: Batch[ItemCreate], runner: Runner) -> Changes:
    return await runner.run_service(item_creation.create_items, event_id, body)


@router.patch("/events/{event_id}/items/{item_id}")
async def update_item(
    event_id: UUID,
    item_id: UUID,
    body: ItemUpdate,
    runner: Runner,
    idempotency_key: IdempotencyKey = None,
) -> Changes:
    return await runner.run_service(items.update_item, event_id, item_id, body, idempotency_key)


@router.delete("/events/{event_id}/items/{item_id}")
async def delete_item(
    event_id: UUID, item_id: UUID, runner: Runner, idempotency_key: IdempotencyKey = None
) -> Changes:
    return await runner.run_service(items.delete_item, event_id, item_id, idempotency_key)
