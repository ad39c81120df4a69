from fastapi import APIRouter
from sqlalchemy import select

from kitroll.dependencies import Database
from kitroll.schemas.health import Health

router = APIRouter(tags=["health"])


# The app's connectivity probe sends HEAD.
@router.head("/health", include_in_schema=False)
@router.get("/health")
def check_health(database: Database) -> Health:
    with database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
