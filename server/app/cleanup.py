"""Periodic deletion of expired codes. It is idempotent, so every worker runs it."""

import asyncio
import logging

from app.auth.email_codes import EmailCodeService

logger = logging.getLogger(__name__)


async def run_cleanup_loop(email_codes: EmailCodeService, interval_seconds: float) -> None:
    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await email_codes.delete_expired_codes()
        except Exception as error:
            logger.error(
                "Code cleanup failed (%s); retrying in %g seconds",
                type(error).__name__,
                interval_seconds,
            )
