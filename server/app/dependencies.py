"""FastAPI dependencies. All are coroutines, because FastAPI runs plain functions in threads."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.service import AccountService
from app.auth.apple_client import AppleClient
from app.auth.email_codes import EmailCodeService
from app.auth.ip_rate_limiter import IpRateLimiter
from app.auth.session_tokens import verify_session_token
from app.config import Settings
from app.database import Database
from app.email_sender import EmailSender
from app.errors import InvalidSessionTokenError

bearer_scheme = HTTPBearer(scheme_name="SessionToken", bearerFormat="JWT", auto_error=False)


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    accounts: AccountService
    email_codes: EmailCodeService
    email_sender: EmailSender
    apple_client: AppleClient
    ip_rate_limiter: IpRateLimiter


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def enforce_ip_rate_limit(request: Request, services: ServicesDep) -> None:
    await services.ip_rate_limiter.count_request(request.client.host if request.client else "")


async def get_user_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    services: ServicesDep,
) -> UUID:
    if credentials is None:
        raise InvalidSessionTokenError
    return verify_session_token(credentials.credentials, services.settings)


UserIdDep = Annotated[UUID, Depends(get_user_id)]
