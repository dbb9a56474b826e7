from contextlib import AsyncExitStack, ExitStack

import httpx2
import pytest
from sqlalchemy import URL, delete

from app.auth.apple_client import HttpAppleClient
from app.config import AppleSettings, Settings, SmtpSettings, load_settings
from app.database import parse_database_url
from app.email_sender import SmtpEmailSender
from app.main import create_app
from app.models import AccountRecord, EmailCodeRecord
from dev.databases import DatabaseSetupError, create_temporary_database, open_connection
from dev.local_smtp_server import run_smtp_server
from dev.settings import DevSettings
from tests.support.api import SECRET_KEY
from tests.support.apple_server import run_apple_server
from tests.support.database import get_server_address
from tests.support.mailbox import Mailbox
from tests.support.tcp_proxy import run_tcp_proxy

DATABASE_URL_KEY = pytest.StashKey[URL]()


def pytest_configure(config):
    exit_stack = ExitStack()
    config.add_cleanup(exit_stack.close)
    try:
        server_url = parse_database_url(load_settings(DevSettings).database_url)
        config.stash[DATABASE_URL_KEY] = exit_stack.enter_context(
            create_temporary_database(server_url)
        )
    except (DatabaseSetupError, SystemExit) as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def database_url(pytestconfig):
    return pytestconfig.stash[DATABASE_URL_KEY]


@pytest.fixture
def database(database_url):
    with open_connection(database_url) as connection:
        connection.execute(delete(AccountRecord))
        connection.execute(delete(EmailCodeRecord))
        yield connection


@pytest.fixture
async def database_proxy(database):
    async with run_tcp_proxy(get_server_address(database)) as proxy:
        yield proxy


@pytest.fixture
def proxied_database_url(database_url, database_proxy):
    url = database_url.difference_update_query(["host", "port"])
    return url.set(host="127.0.0.1", port=database_proxy.port).render_as_string(hide_password=False)


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def apple():
    async with run_apple_server() as server:
        yield server


@pytest.fixture
def set_environment(monkeypatch, tmp_path):
    """Hide the developer's `.env` and settings, and return a function that sets variables."""
    monkeypatch.chdir(tmp_path)
    for settings_class in (Settings, SmtpSettings, AppleSettings):
        for field_name in settings_class.model_fields:
            name = settings_class.model_config["env_prefix"] + field_name.upper()
            monkeypatch.delenv(name, raising=False)

    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))

    return set_variables


@pytest.fixture
async def environment(set_environment, database, database_url, mailbox, apple):
    """Set and return production variables whose services are all local."""
    async with run_smtp_server(mailbox) as smtp_variables:
        variables = {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "SECRET_KEY": SECRET_KEY,
            **smtp_variables,
            **apple.get_variables(),
        }
        set_environment(**variables)
        yield variables


@pytest.fixture
async def create_client(environment, set_environment):
    """Return a function that starts an app with the production adapters and extra variables."""
    async with AsyncExitStack() as exit_stack:

        async def start_app(**variables):
            set_environment(**variables)
            app = create_app(
                Settings(), SmtpEmailSender(SmtpSettings()), HttpAppleClient(AppleSettings())
            )
            await exit_stack.enter_async_context(app.router.lifespan_context(app))
            return await exit_stack.enter_async_context(
                httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://localhost")
            )

        yield start_app


@pytest.fixture
async def client(create_client):
    return await create_client()
