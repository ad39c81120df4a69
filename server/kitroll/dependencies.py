from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kitroll.context import AppContext
from kitroll.database import SessionFactory
from kitroll.errors import ErrorCode, RequestError
from kitroll.services import sessions
from kitroll.services.sessions import Principal

# Dependencies that do no blocking I/O are coroutines, which saves a switch to a worker thread.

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


def authenticate_request(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise RequestError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    principal = sessions.decode_token(context.settings, credentials.credentials)
    sessions.verify_session(context.database, principal)
    return principal


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


async def get_owner_id(principal: CurrentPrincipal) -> UUID:
    return principal.user_id


OwnerId = Annotated[UUID, Depends(get_owner_id)]
