from uuid import UUID

from fastapi import APIRouter

from kitroll.dependencies import Runner
from kitroll.schemas.base import Batch
from kitroll.schemas.changes import Changes
from kitroll.schemas.loans import LoanEntry, LoanEntryCreate
from kitroll.services import loans

router = APIRouter(prefix="/events/{event_id}/loans", tags=["loans"])


@router.get("")
async def list_loan_entries(event_id: UUID, runner: Runner) -> list[LoanEntry]:
    return await runner.run_service(loans.list_entries, event_id)


@router.post("")
async def create_loan_entries(
    event_id: UUID, body: Batch[LoanEntryCreate], runner: Runner
) -> Changes:
    return await runner.run_service(loans.create_entries, event_id, body)
