"""Writes `openapi.json`, from which the mobile app's API types are generated."""

import json
from pathlib import Path

from app.main import create_app
from dev.console_email_sender import ConsoleEmailSender
from dev.fake_apple_client import FakeAppleClient
from dev.settings import DevSettings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    # model_construct applies the defaults without reading the environment.
    app = create_app(DevSettings.model_construct(), ConsoleEmailSender(), FakeAppleClient())
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8", newline="\n")
