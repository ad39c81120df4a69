from fastapi import APIRouter, Depends, status

from kitroll.dependencies import Context, OwnerId, Runner, clear_browser_cache
from kitroll.schemas.accounts import Account, Entitlement
from kitroll.services import accounts

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(runner: Runner) -> Account:
    return await runner.run_service(accounts.get_account)


@router.put("/entitlement")
async def update_entitlement(body: Entitlement, runner: Runner) -> Account:
    return await runner.run_service(accounts.update_entitlement, body)


@router.delete(
    "", status_code=status.HTTP_204_NO_CONTENT, dependencies=[Depends(clear_browser_cache)]
)
def delete_account(owner_id: OwnerId, context: Context) -> None:
    accounts.delete_account(context.database, context.settings, context.task_queue, owner_id)
