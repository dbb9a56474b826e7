"""The sign-in routes."""

from typing import Annotated

from fastapi import APIRouter, Depends, Header, status

from app.accounts.schemas import Account
from app.auth.language import select_language
from app.auth.schemas import (
    AppleSignInRequest,
    EmailCodeRequest,
    EmailCodeResponse,
    EmailVerifyRequest,
    Session,
)
from app.auth.session_tokens import create_session_token
from app.config import Settings
from app.dependencies import ServicesDep, enforce_ip_rate_limit
from app.errors import (
    InvalidCodeError,
    InvalidIdentityTokenError,
    InvalidRequestError,
    RateLimitedError,
    describe_errors,
)

router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    dependencies=[Depends(enforce_ip_rate_limit)],
    responses=describe_errors(InvalidRequestError, RateLimitedError),
)


def create_session(account: Account, settings: Settings) -> Session:
    return Session(session_token=create_session_token(account.user_id, settings), account=account)


@router.post("/email/request", status_code=status.HTTP_202_ACCEPTED)
async def request_email_code(
    body: EmailCodeRequest,
    services: ServicesDep,
    accept_language: Annotated[
        str, Header(alias="Accept-Language", description="Selects a Korean or English e-mail.")
    ] = "en",
) -> EmailCodeResponse:
    """Send a one-time code. The response is identical for known and unknown addresses."""
    await services.email_codes.send_code(body.email, select_language(accept_language))
    return EmailCodeResponse(
        expires_in_seconds=services.settings.code_ttl_minutes * 60,
        resend_after_seconds=services.settings.code_resend_cooldown_seconds,
    )


@router.post("/email/verify", responses=describe_errors(InvalidCodeError))
async def verify_email_code(body: EmailVerifyRequest, services: ServicesDep) -> Session:
    """Exchange a one-time code for a session. The first sign-in creates the account."""
    account = await services.email_codes.redeem_code(body.email, body.code)
    return create_session(account, services.settings)


@router.post("/apple", responses=describe_errors(InvalidIdentityTokenError))
async def sign_in_with_apple(body: AppleSignInRequest, services: ServicesDep) -> Session:
    """Exchange an Apple identity token for a session. The first sign-in creates the account."""
    identity = await services.apple_client.verify_identity_token(body.identity_token, body.nonce)
    account = await services.accounts.upsert_apple_account(identity)
    return create_session(account, services.settings)
