"""The production entry point: `uvicorn app.asgi:app`."""

from app.auth.apple_client import HttpAppleClient
from app.config import AppleSettings, Settings, SmtpSettings, load_settings
from app.email_sender import SmtpEmailSender
from app.logging_config import configure_logging
from app.main import create_app

configure_logging()

app = create_app(
    load_settings(Settings),
    SmtpEmailSender(load_settings(SmtpSettings)),
    HttpAppleClient(load_settings(AppleSettings)),
)
