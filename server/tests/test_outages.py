import asyncio

import pytest

from app.config import AppleSettings, Settings, SmtpSettings
from tests.support.api import (
    OTHER_EMAIL,
    count_statuses,
    delete_account,
    post_code_request,
    post_identity_token,
    sign_in_with_apple,
    verify_code,
)
from tests.support.tcp_proxy import TcpProxy, run_tcp_proxy

RESPONSE_DEADLINE_SECONDS = 10
# Shorter than the defaults to keep the suite fast.
UPSTREAM_TIMEOUT_SECONDS = 2

parametrize_outages = pytest.mark.parametrize(
    "start_outage", [TcpProxy.disconnect_clients, TcpProxy.drop_data]
)


@pytest.fixture
async def smtp_proxy(environment):
    async with run_tcp_proxy(("127.0.0.1", environment["SMTP_PORT"])) as proxy:
        yield proxy


@pytest.fixture
async def apple_proxy(apple):
    async with run_tcp_proxy(("127.0.0.1", apple.port)) as proxy:
        yield proxy


async def get_statuses_during_and_after_outage(proxy, send_request):
    outage_response = await asyncio.wait_for(send_request(), RESPONSE_DEADLINE_SECONDS)
    proxy.restore_service()
    recovered_response = await send_request()
    return outage_response.status_code, recovered_response.status_code


@parametrize_outages
async def test_smtp_outage_returns_503_until_recovery(create_client, smtp_proxy, start_outage):
    client = await create_client(
        SMTP_PORT=smtp_proxy.port, SMTP_POOL_SIZE=1, SMTP_TIMEOUT_SECONDS=UPSTREAM_TIMEOUT_SECONDS
    )
    await post_code_request(client, OTHER_EMAIL)
    start_outage(smtp_proxy)

    statuses = await get_statuses_during_and_after_outage(
        smtp_proxy, lambda: post_code_request(client)
    )

    assert statuses == (503, 202)


@parametrize_outages
async def test_apple_outage_returns_503_until_recovery(
    create_client, apple, apple_proxy, start_outage
):
    client = await create_client(
        APPLE_JWKS_URL=f"http://127.0.0.1:{apple_proxy.port}/auth/keys",
        APPLE_TIMEOUT_SECONDS=UPSTREAM_TIMEOUT_SECONDS,
    )
    start_outage(apple_proxy)

    statuses = await get_statuses_during_and_after_outage(
        apple_proxy, lambda: post_identity_token(client, apple.create_identity_token())
    )

    assert statuses == (503, 200)


@parametrize_outages
async def test_database_outage_returns_503_until_recovery(
    create_client, database_proxy, proxied_database_url, start_outage
):
    client = await create_client(
        DATABASE_URL=proxied_database_url, DATABASE_TIMEOUT_SECONDS=UPSTREAM_TIMEOUT_SECONDS
    )
    await client.get("/health")
    start_outage(database_proxy)

    statuses = await get_statuses_during_and_after_outage(
        database_proxy, lambda: client.get("/health")
    )

    assert statuses == (503, 200)


async def test_every_route_returns_503_during_database_outage(
    create_client, apple, database_proxy, proxied_database_url
):
    client = await create_client(DATABASE_URL=proxied_database_url)
    session = await sign_in_with_apple(client, apple)
    database_proxy.disconnect_clients()

    responses = [
        await post_code_request(client),
        await verify_code(client, "123456"),
        await post_identity_token(client, apple.create_identity_token()),
        await delete_account(client, session["sessionToken"]),
        await client.get("/health"),
    ]

    assert count_statuses(responses) == {503: 5}


async def test_first_request_after_database_restart_succeeds(
    create_client, database_proxy, proxied_database_url
):
    client = await create_client(DATABASE_URL=proxied_database_url)
    await client.get("/health")
    database_proxy.disconnect_clients()
    database_proxy.restore_service()

    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_default_timeouts_are_below_response_deadline(environment):
    assert Settings().database_timeout_seconds < RESPONSE_DEADLINE_SECONDS
    assert SmtpSettings().timeout_seconds < RESPONSE_DEADLINE_SECONDS
    assert AppleSettings().timeout_seconds < RESPONSE_DEADLINE_SECONDS
