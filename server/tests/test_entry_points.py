import httpx2
import pytest

from dev.databases import drop_database
from dev.server_process import SERVER_DIRECTORY, run_server_process
from tests.support.api import (
    EMAIL,
    delete_account,
    post_code_request,
    sign_in_with_email,
)
from tests.support.processes import PRODUCTION_ARGUMENTS, run_module

FORWARDED_HEADERS = {"X-Forwarded-For": "127.0.0.77"}


@pytest.fixture
def missing_database_url(database_url):
    url = database_url.set(database=f"{database_url.database}_dev")
    yield url.render_as_string(hide_password=False)
    drop_database(url)


def create_http_client(server):
    return httpx2.AsyncClient(base_url=server.base_url, headers=FORWARDED_HEADERS, timeout=30)


async def test_production_log_omits_personal_data(environment, mailbox):
    mailbox.reject_next_message(f"550 <{EMAIL}> is unavailable")
    async with (
        run_server_process(PRODUCTION_ARGUMENTS, {}) as server,
        create_http_client(server) as client,
    ):
        await post_code_request(client)
        session = await sign_in_with_email(client, mailbox)
        await delete_account(client, session["sessionToken"])

        log = server.log_path.read_text()

    assert "SMTP is unavailable (SMTPDataError)" in log
    assert "user@example.com" not in log
    assert "127.0.0.77" not in log
    assert mailbox.get_last_code() not in log
    assert session["sessionToken"] not in log


def test_production_workers_stop_without_settings(set_environment):
    result = run_module([*PRODUCTION_ARGUMENTS, "--workers=2"])

    assert "DATABASE_URL: Field required; SECRET_KEY: Field required" in result.stdout
    assert "Traceback" not in result.stdout


async def test_dev_server_creates_and_migrates_database(missing_database_url, unused_tcp_port):
    variables = {"DATABASE_URL": missing_database_url, "PORT": str(unused_tcp_port)}
    async with (
        run_server_process(["dev"], variables) as server,
        create_http_client(server) as client,
    ):
        response = await post_code_request(client)

    assert server.base_url == f"http://127.0.0.1:{unused_tcp_port}"
    assert response.status_code == 202


@pytest.mark.parametrize(
    "module_arguments",
    [["dev"], ["pytest", "--collect-only", str(SERVER_DIRECTORY / "tests")]],
    ids=["dev", "pytest"],
)
def test_unreachable_database_is_reported_in_one_line(module_arguments, unused_tcp_port):
    database_url = f"postgresql://user:hunter2@127.0.0.1:{unused_tcp_port}/tillday"

    result = run_module(module_arguments, DATABASE_URL=database_url)

    [line] = result.stdout.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
    assert "hunter2" not in line
