"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from app.accounts.router import router as accounts_router
from app.accounts.service import AccountService
from app.auth.apple_client import AppleClient
from app.auth.email_codes import EmailCodeService
from app.auth.ip_rate_limiter import IpRateLimiter
from app.auth.router import router as auth_router
from app.cleanup import run_cleanup_loop
from app.config import Settings
from app.database import Database
from app.dependencies import Services
from app.email_sender import EmailSender
from app.error_handlers import EXCEPTION_HANDLERS
from app.errors import CONTENT_TOO_LARGE_RESPONSE, ServiceUnavailableError, describe_errors
from app.health import router as health_router


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    cleanup_task = asyncio.create_task(
        run_cleanup_loop(services.email_codes, services.settings.cleanup_interval_seconds)
    )
    try:
        yield
    finally:
        cleanup_task.cancel()
        await asyncio.wait([cleanup_task])
        services.email_sender.close()
        await services.database.close()


def create_app(settings: Settings, email_sender: EmailSender, apple_client: AppleClient) -> FastAPI:
    app = FastAPI(
        title="Tillday API",
        version="1.0.0",
        openapi_url=None,
        lifespan=manage_lifespan,
        max_body_size=settings.max_body_bytes,
        exception_handlers=EXCEPTION_HANDLERS,
        responses=CONTENT_TOO_LARGE_RESPONSE | describe_errors(ServiceUnavailableError),
        generate_unique_id_function=lambda route: to_camel(route.name),
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    database = Database(
        settings.database_url, settings.database_pool_size, settings.database_timeout_seconds
    )
    app.state.services = Services(
        settings=settings,
        database=database,
        accounts=AccountService(database),
        email_codes=EmailCodeService(settings, database, email_sender),
        email_sender=email_sender,
        apple_client=apple_client,
        ip_rate_limiter=IpRateLimiter(settings.ip_rate_limit),
    )
    app.include_router(auth_router)
    app.include_router(accounts_router)
    app.include_router(health_router)
    return app
