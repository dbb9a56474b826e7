"""Delivery of sign-in e-mails."""

import asyncio
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from app.auth.sign_in_email import SignInEmail
from app.config import SmtpSettings
from app.errors import ServiceUnavailableError

SENDER_NAME = "Tillday"


class EmailSender(Protocol):
    async def send_email(self, email: SignInEmail) -> None:
        """Deliver `email`, or raise ServiceUnavailableError."""


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._sender_domain = settings.from_address.rpartition("@")[2]
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send_email(self, email: SignInEmail) -> None:
        settings = self._settings
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(settings.timeout_seconds):
                await aiosmtplib.send(
                    self._build_message(email),
                    sender=settings.from_address,
                    recipients=[email.recipient],
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value(),
                    local_hostname=self._sender_domain,
                    use_tls=settings.tls_mode == "implicit",
                    start_tls=settings.tls_mode == "starttls",
                    tls_context=self._tls_context,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise ServiceUnavailableError("SMTP") from error

    def _build_message(self, email: SignInEmail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr((SENDER_NAME, self._settings.from_address))
        message["To"] = email.recipient
        message["Subject"] = email.render_subject()
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.render_body(), cte="quoted-printable")
        message["Content-Language"] = email.language
        return message
