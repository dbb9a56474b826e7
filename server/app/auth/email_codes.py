"""Sends and verifies one-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from app.accounts.schemas import Account
from app.auth import email_code_statements as statements
from app.auth.language import Language
from app.auth.sign_in_email import SignInEmail
from app.config import Settings
from app.database import Database
from app.email_sender import EmailSender
from app.errors import InvalidCodeError, RateLimitedError, ServiceUnavailableError

CODE_LENGTH = 6


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


class EmailCodeService:
    def __init__(self, settings: Settings, database: Database, email_sender: EmailSender) -> None:
        self._settings = settings
        self._database = database
        self._email_sender = email_sender

    async def send_code(self, email: str, language: Language) -> None:
        """Replace the code of `email` and deliver it, or raise RateLimitedError."""
        code = generate_code()
        digest = self._compute_digest(email, code)
        await self._store_digest(email, digest)
        try:
            await self._email_sender.send_email(
                SignInEmail(email, code, self._settings.code_ttl_minutes, language)
            )
        except ServiceUnavailableError:
            await self._database.execute(
                statements.CANCEL_UNDELIVERED_CODE, {"address": email, "digest": digest}
            )
            raise

    async def redeem_code(self, email: str, code: str) -> Account:
        """Count one attempt, and return the account of `email` or raise InvalidCodeError."""
        result = await self._database.execute(
            statements.REDEEM_CODE,
            {
                "address": email,
                "digest": self._compute_digest(email, code),
                "max_attempts": self._settings.code_max_attempts,
            },
        )
        if (row := result.first()) is None:
            raise InvalidCodeError
        return Account.model_validate(row)

    async def delete_expired_codes(self) -> None:
        await self._database.execute(statements.DELETE_EXPIRED_CODES)

    async def _store_digest(self, email: str, digest: bytes) -> None:
        limit_parameters = {"address": email, "max_sends": self._settings.code_max_sends_per_day}
        result = await self._database.execute(
            statements.UPSERT_CODE,
            {
                **limit_parameters,
                "digest": digest,
                "ttl": timedelta(minutes=self._settings.code_ttl_minutes),
                "cooldown": timedelta(seconds=self._settings.code_resend_cooldown_seconds),
            },
        )
        if result.first() is None:
            result = await self._database.execute(
                statements.SELECT_TIME_UNTIL_NEXT_SEND, limit_parameters
            )
            retry_after = result.scalar() or timedelta()
            raise RateLimitedError(retry_after.total_seconds())

    def _compute_digest(self, email: str, code: str) -> bytes:
        key = self._settings.secret_key.get_secret_value().encode()
        return hmac.digest(key, f"email-code:{email}:{code}".encode(), "sha256")
