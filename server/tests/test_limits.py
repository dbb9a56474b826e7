import pytest

from app.auth.ip_rate_limiter import get_rate_limit_key
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    count_statuses,
    delete_account,
    post_code_request,
    request_code,
    sign_in_with_apple,
    sign_in_with_email,
    submit_wrong_codes,
    verify_code,
)
from tests.support.database import advance_time


@pytest.fixture
async def client_without_cooldown(create_client):
    return await create_client(CODE_RESEND_COOLDOWN_SECONDS=0)


async def request_codes(client, request_count):
    return [await post_code_request(client) for _ in range(request_count)]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(client, mailbox, wrong_attempt_count, expected_status):
    code = await request_code(client, mailbox)
    await submit_wrong_codes(client, code, wrong_attempt_count)

    response = await verify_code(client, code)

    assert response.status_code == expected_status


async def test_resend_resets_attempt_count(client, mailbox, database):
    await submit_wrong_codes(client, await request_code(client, mailbox), attempt_count=5)
    advance_time(database, seconds=60)

    response = await verify_code(client, await request_code(client, mailbox))

    assert response.status_code == 200


async def test_request_during_cooldown_reports_remaining_seconds(client, database):
    await post_code_request(client)
    advance_time(database, seconds=20)

    response = await post_code_request(client)

    assert response.status_code == 429
    assert 20 < int(response.headers["Retry-After"]) <= 40


async def test_request_during_cooldown_keeps_current_code(client, mailbox):
    code = await request_code(client, mailbox)
    await post_code_request(client)

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_sign_in_does_not_reset_cooldown(client, mailbox):
    await sign_in_with_email(client, mailbox)

    response = await post_code_request(client)

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("email", "expected_status"), [("USER@example.com", 429), (OTHER_EMAIL, 202)]
)
async def test_cooldown_applies_per_address_across_workers(create_client, email, expected_status):
    await post_code_request(await create_client(), EMAIL)

    response = await post_code_request(await create_client(), email)

    assert response.status_code == expected_status


async def test_address_gets_ten_sends_per_day(client_without_cooldown):
    responses = await request_codes(client_without_cooldown, 11)

    assert count_statuses(responses) == {202: 10, 429: 1}


async def test_daily_limit_reports_end_of_window(client_without_cooldown, database):
    await post_code_request(client_without_cooldown)
    advance_time(database, hours=23)

    responses = await request_codes(client_without_cooldown, 10)

    assert 3500 < int(responses[-1].headers["Retry-After"]) <= 3600


async def test_daily_limit_resets_after_24_hours(client_without_cooldown, database):
    await request_codes(client_without_cooldown, 10)
    advance_time(database, hours=24)

    responses = await request_codes(client_without_cooldown, 11)

    assert count_statuses(responses) == {202: 10, 429: 1}


@pytest.mark.parametrize("path", ["/auth/email/request", "/auth/email/verify", "/auth/apple"])
async def test_ip_limit_is_shared_by_sign_in_routes(create_client, path):
    client = await create_client(IP_RATE_LIMIT="1/hour")
    await post_code_request(client)

    response = await client.post(path, json={})

    assert response.status_code == 429
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_ip_limit_does_not_block_account_deletion(create_client, apple):
    client = await create_client(IP_RATE_LIMIT="1/hour")
    session = await sign_in_with_apple(client, apple)

    response = await delete_account(client, session["sessionToken"])

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("client_host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_rate_limit_key_identifies_subscriber(client_host, expected_key):
    assert get_rate_limit_key(client_host) == expected_key
