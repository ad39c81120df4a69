from uuid import UUID

from fastapi import APIRouter

from kitroll.dependencies import Database, OwnerId
from kitroll.schemas.base import Batch
from kitroll.schemas.changes import Changes
from kitroll.schemas.loans import LoanEntry, LoanEntryCreate
from kitroll.services import loans

router = APIRouter(prefix="/events/{event_id}/loans", tags=["loans"])


@router.get("")
def list_loan_entries(event_id: UUID, owner_id: OwnerId, database: Database) -> list[LoanEntry]:
    with database.begin() as session:
        return loans.list_entries(session, owner_id, event_id)


@router.post("")
def create_loan_entries(
    event_id: UUID, body: Batch[LoanEntryCreate], owner_id: OwnerId, database: Database
) -> Changes:
    with database.begin() as session:
        return loans.create_entries(session, owner_id, event_id, body)
