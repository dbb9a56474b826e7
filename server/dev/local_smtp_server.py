"""A loopback SMTP server for the tests and the benchmark. It requires TLS and a login."""

import asyncio
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from pathlib import Path
from tempfile import TemporaryDirectory

import trustme
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

USERNAME = "tillday"
PASSWORD = "local-smtp-password"


def check_login(
    server: SMTP, session: Session, envelope: Envelope, mechanism: str, login: LoginPassword
) -> AuthResult:
    is_valid = login == LoginPassword(USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@asynccontextmanager
async def run_smtp_server(
    handler: object, tls_mode: str = "starttls"
) -> AsyncIterator[dict[str, str]]:
    """Serve the aiosmtpd `handler`, and yield the SMTP_* variables that connect to it."""
    authority = trustme.CA()
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    uses_starttls = tls_mode == "starttls"

    def create_protocol() -> SMTP:
        return SMTP(
            handler,
            hostname="localhost",
            tls_context=tls_context if uses_starttls else None,
            require_starttls=uses_starttls,
            authenticator=check_login,
            auth_required=True,
            # aiosmtpd detects only STARTTLS, not an implicit TLS listener.
            auth_require_tls=uses_starttls,
        )

    server = await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0, ssl=tls_context if tls_mode == "implicit" else None
    )
    with TemporaryDirectory() as directory, closing(server):
        ca_file = Path(directory, "ca.pem")
        authority.cert_pem.write_to_path(ca_file)
        yield {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(server.sockets[0].getsockname()[1]),
            "SMTP_TLS_MODE": tls_mode,
            "SMTP_CA_FILE": str(ca_file),
            "SMTP_USERNAME": USERNAME,
            "SMTP_PASSWORD": PASSWORD,
            "SMTP_FROM_ADDRESS": "sign-in@example.com",
        }
