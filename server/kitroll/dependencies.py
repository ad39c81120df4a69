from collections.abc import Callable
from typing import Annotated, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Depends, Header, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from kitroll.context import AppContext
from kitroll.database import SessionFactory
from kitroll.errors import ErrorCode, RequestError
from kitroll.services import sessions
from kitroll.services.sessions import Principal

# Dependencies that do no blocking I/O are coroutines, which saves a switch to a worker thread.

ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")

bearer_scheme = HTTPBearer(auto_error=False)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_database(context: Context) -> SessionFactory:
    return context.database


# Handlers open their own transaction. A session from a yield dependency holds its connection
# while it waits for a worker thread, which exhausts the pool under load.
Database = Annotated[SessionFactory, Depends(get_database)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def decode_credentials(context: Context, credentials: Credentials) -> Principal:
    if credentials is None:
        raise RequestError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    return sessions.decode_token(context.settings, credentials.credentials)


def authenticate_request(context: Context, credentials: Credentials) -> Principal:
    principal = decode_credentials(context, credentials)
    sessions.verify_session(context.database, principal)
    return principal


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


async def get_owner_id(principal: CurrentPrincipal) -> UUID:
    return principal.user_id


OwnerId = Annotated[UUID, Depends(get_owner_id)]


class ServiceRunner:
    """Checks the session and runs a service, in one transaction and one worker thread."""

    def __init__(self, database: SessionFactory, principal: Principal) -> None:
        self._database = database
        self._principal = principal

    async def run_service(
        self, service: Callable[[Session, UUID, *ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        """Call `service(session, owner_id, *arguments)` and commit."""

        def run_transaction() -> ResultT:
            with sessions.begin_verified_transaction(self._database, self._principal) as session:
                return service(session, self._principal.user_id, *arguments)

        return await run_in_threadpool(run_transaction)


async def create_runner(connection: HTTPConnection, credentials: Credentials) -> ServiceRunner:
    context = await get_context(connection)
    return ServiceRunner(context.database, decode_credentials(context, credentials))


Runner = Annotated[ServiceRunner, Depends(create_runner)]

IdempotencyKey = Annotated[
    UUID | None, Header(description="A later request with the same key changes nothing.")
]


async def clear_browser_cache(response: Response) -> None:
    """Item photos stay in the HTTP cache, which no script can clear."""
    response.headers["Clear-Site-Data"] = '"cache"'
