import pytest

from app.models import AccountRecord
from tests.support.api import (
    count_statuses,
    post_code_request,
    post_identity_token,
    request_code,
    send_concurrently,
    submit_wrong_codes,
    verify_code,
)
from tests.support.database import list_emails


@pytest.fixture
async def client(create_client):
    return await create_client(IP_RATE_LIMIT="1000/minute", DATABASE_TIMEOUT_SECONDS=10)


async def test_concurrent_submissions_of_valid_code_create_one_session(client, mailbox):
    code = await request_code(client, mailbox)

    responses = await send_concurrently(50, lambda: verify_code(client, code))

    assert count_statuses(responses) == {200: 1, 401: 49}


async def test_concurrent_wrong_attempts_exhaust_code(client, mailbox):
    code = await request_code(client, mailbox)

    wrong_code_responses = await submit_wrong_codes(client, code, attempt_count=200)
    valid_code_response = await verify_code(client, code)

    assert count_statuses(wrong_code_responses) == {401: 200}
    assert valid_code_response.status_code == 401


async def test_concurrent_requests_for_one_address_send_one_email(client, mailbox):
    responses = await send_concurrently(50, lambda: post_code_request(client))

    assert count_statuses(responses) == {202: 1, 429: 49}
    assert mailbox.recipients == ["user@example.com"]


async def test_concurrent_first_apple_sign_ins_create_one_account(client, apple, database):
    identity_token = apple.create_identity_token()

    responses = await send_concurrently(50, lambda: post_identity_token(client, identity_token))

    assert count_statuses(responses) == {200: 50}
    assert list_emails(database, AccountRecord) == ["user@example.com"]
