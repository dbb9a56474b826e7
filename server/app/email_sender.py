"""Delivery of sign-in e-mails."""

import asyncio
from email.mime.text import MIMEText
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from aiosmtplib import SMTPException

from app.auth.sign_in_email import SignInEmail
from app.config import SmtpSettings
from app.errors import ServiceUnavailableError
from app.smtp_pool import SmtpPool

SENDER_NAME = "Tillday"


class EmailSender(Protocol):
    async def send_email(self, email: SignInEmail) -> None:
        """Deliver `email`, or raise ServiceUnavailableError."""

    def close(self) -> None:
        """Release the sender's resources at shutdown."""


def build_message(email: SignInEmail, from_address: str) -> bytes:
    # MIMEText is several times faster than EmailMessage, which parses every header it is given.
    message = MIMEText(email.render_body(), "plain", "utf-8")
    message["From"] = formataddr((SENDER_NAME, from_address))
    message["To"] = email.recipient
    message["Subject"] = email.render_subject()
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=from_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message["Content-Language"] = email.language
    return message.as_bytes()


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._pool = SmtpPool(settings)

    async def send_email(self, email: SignInEmail) -> None:
        from_address = self._settings.from_address
        message = build_message(email, from_address)
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(self._settings.timeout_seconds):
                await self._pool.send_message(from_address, email.recipient, message)
        except (SMTPException, OSError) as error:
            raise ServiceUnavailableError("SMTP") from error

    def close(self) -> None:
        self._pool.close()
