from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from kitroll import limits
from kitroll.schemas.accounts import User
from kitroll.schemas.base import WITHOUT_NUL, RequestSchema, Schema, constrain_text

RESET_CODE_LENGTH = 6
MAX_TOKEN_LENGTH = 8_192

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH),
    WITHOUT_NUL,
]
# A short password at login is a failed attempt, not a validation error.
AttemptedPassword = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_PASSWORD_LENGTH), WITHOUT_NUL
]
ResetCode = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$")
]
Token = Annotated[str, constrain_text(MAX_TOKEN_LENGTH, min_length=1), WITHOUT_NUL]


class SignupRequest(RequestSchema):
    email: Email
    password: NewPassword


class LoginRequest(RequestSchema):
    email: Email
    password: AttemptedPassword


class AppleSignInRequest(RequestSchema):
    identity_token: Token
    nonce: Token
    authorization_code: Token


class ResetRequest(RequestSchema):
    email: Email


class ResetConfirmRequest(RequestSchema):
    email: Email
    code: ResetCode
    password: NewPassword


class AuthSession(Schema):
    token: str
    user: User
