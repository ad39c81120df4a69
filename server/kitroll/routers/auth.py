from fastapi import APIRouter, Depends, Request, Response, status

from kitroll.dependencies import Context, CurrentPrincipal, Database, clear_browser_cache
from kitroll.schemas.auth import (
    AppleSignInRequest,
    AuthSession,
    LoginRequest,
    ResetConfirmRequest,
    ResetRequest,
    SignupRequest,
)
from kitroll.services import apple_auth, password_auth, password_resets, rate_limits, sessions


def limit_request_rate(request: Request, context: Context) -> None:
    rate_limits.limit_client_address(
        context.database, context.settings, request.client.host if request.client else ""
    )


router = APIRouter(prefix="/auth", tags=["auth"])
RATE_LIMITED = [Depends(limit_request_rate)]


@router.post("/signup", dependencies=RATE_LIMITED)
def sign_up(body: SignupRequest, context: Context) -> AuthSession:
    return password_auth.sign_up(context.database, context.settings, body)


@router.post("/login", dependencies=RATE_LIMITED)
def log_in(body: LoginRequest, context: Context) -> AuthSession:
    return password_auth.log_in(context.database, context.settings, body)


@router.post("/apple", dependencies=RATE_LIMITED)
def sign_in_with_apple(body: AppleSignInRequest, context: Context) -> AuthSession:
    return apple_auth.sign_in(context.database, context.settings, context.apple_client, body)


@router.post(
    "/reset",
    dependencies=RATE_LIMITED,
    status_code=status.HTTP_202_ACCEPTED,
    response_class=Response,
)
def request_password_reset(body: ResetRequest, context: Context) -> None:
    password_resets.request_reset(context.database, context.settings, context.task_queue, body)


@router.post("/reset/confirm", dependencies=RATE_LIMITED)
def confirm_password_reset(body: ResetConfirmRequest, context: Context) -> AuthSession:
    return password_resets.confirm_reset(context.database, context.settings, body)


@router.post(
    "/logout", status_code=status.HTTP_204_NO_CONTENT, dependencies=[Depends(clear_browser_cache)]
)
def log_out(principal: CurrentPrincipal, database: Database) -> None:
    with database.begin() as session:
        sessions.revoke_session(session, principal)
