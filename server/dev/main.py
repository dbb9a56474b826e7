"""The production app with test logins, CORS for the browser preview and a last-code route."""

from fastapi.middleware.cors import CORSMiddleware

from app.auth.schemas import EmailAddress
from app.config import Settings
from app.main import create_app
from app.schemas import ApiModel
from dev.console_email_sender import ConsoleEmailSender
from dev.fake_apple_client import FakeAppleClient

# Example: "http://localhost:5173"
LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1)(:[0-9]+)?"


class LastCode(ApiModel):
    email: str
    code: str


def create_dev_app(settings: Settings) -> CORSMiddleware:
    email_sender = ConsoleEmailSender()
    app = create_app(settings, email_sender, FakeAppleClient())

    @app.get("/dev/last-code")
    async def get_last_code(email: EmailAddress | None = None) -> LastCode | None:
        last_email = email_sender.find_last_email(email)
        return LastCode(email=last_email.recipient, code=last_email.code) if last_email else None

    # Wrapping the whole app adds the CORS headers to 413 and 500 responses too.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
