"""Reuses SMTP connections, because the TLS handshake is the most expensive step of a sign-in."""

import asyncio
import ssl
import time
from contextlib import suppress
from dataclasses import dataclass

from aiosmtplib import SMTP, SMTPException

from app.config import SmtpSettings

# A NAT gateway can drop an idle connection silently, and a send on it would time out.
MAX_IDLE_SECONDS = 30


@dataclass
class PooledConnection:
    client: SMTP
    reusable_until: float = 0

    def is_reusable(self) -> bool:
        return self.client.is_connected and time.monotonic() < self.reusable_until


class SmtpPool:
    def __init__(self, settings: SmtpSettings) -> None:
        tls_context = ssl.create_default_context(cafile=settings.ca_file)
        self._connections = [
            PooledConnection(create_client(settings, tls_context))
            for _ in range(settings.pool_size)
        ]
        self._idle_connections = asyncio.LifoQueue[PooledConnection]()
        for connection in self._connections:
            self._idle_connections.put_nowait(connection)

    async def send_message(self, sender: str, recipient: str, message: bytes) -> None:
        connection = await self._idle_connections.get()
        try:
            await send_on_connection(connection, sender, recipient, message)
            connection.reusable_until = time.monotonic() + MAX_IDLE_SECONDS
        except BaseException:
            connection.client.close()
            raise
        finally:
            self._idle_connections.put_nowait(connection)

    def close(self) -> None:
        for connection in self._connections:
            connection.client.close()


def create_client(settings: SmtpSettings, tls_context: ssl.SSLContext) -> SMTP:
    return SMTP(
        hostname=settings.host,
        port=settings.port,
        username=settings.username,
        password=settings.password.get_secret_value(),
        use_tls=settings.tls_mode == "implicit",
        start_tls=settings.tls_mode == "starttls",
        tls_context=tls_context,
    )


async def send_on_connection(
    connection: PooledConnection, sender: str, recipient: str, message: bytes
) -> None:
    client = connection.client
    if connection.is_reusable():
        # Servers limit the age and message count of a connection, so a failure here is
        # retried on a new one. At worst the recipient gets the same code twice.
        with suppress(SMTPException):
            await client.sendmail(sender, recipient, message)
            return
    client.close()
    await client.connect()
    await client.sendmail(sender, recipient, message)
