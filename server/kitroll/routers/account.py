from fastapi import APIRouter, status

from kitroll.dependencies import Context, Database, OwnerId
from kitroll.schemas.accounts import Account, Entitlement
from kitroll.services import accounts

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(owner_id: OwnerId, database: Database) -> Account:
    with database.begin() as session:
        return accounts.get_account(session, owner_id)


@router.put("/entitlement")
def update_entitlement(body: Entitlement, owner_id: OwnerId, database: Database) -> Account:
    with database.begin() as session:
        return accounts.update_entitlement(session, owner_id, body)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(owner_id: OwnerId, context: Context) -> None:
    accounts.delete_account(context.database, context.settings, context.task_queue, owner_id)
