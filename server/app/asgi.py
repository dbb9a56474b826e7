"""The production entry point: `uvicorn app.asgi:app`."""

import sys

from uvicorn.config import STARTUP_FAILURE

from app.auth.apple_client import HttpAppleClient
from app.config import AppleSettings, Settings, SmtpSettings, load_settings
from app.email_sender import SmtpEmailSender
from app.logging_config import configure_logging
from app.main import create_app

configure_logging()

try:
    settings = load_settings(Settings)
    smtp_settings = load_settings(SmtpSettings)
    apple_settings = load_settings(AppleSettings)
except SystemExit as error:
    print(error, file=sys.stderr)
    # With any other exit status, `uvicorn --workers` restarts the worker indefinitely.
    sys.exit(STARTUP_FAILURE)

app = create_app(settings, SmtpEmailSender(smtp_settings), HttpAppleClient(apple_settings))
