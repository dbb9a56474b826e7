from unittest.mock import ANY

import jwt
import pytest
from aiohttp import web

from app.models import AccountRecord
from tests.support.api import (
    delete_account,
    sign_in_with_apple,
    sign_in_with_email,
)
from tests.support.apple_server import AUTHORIZATION_CODE, CLIENT_SECRET_KEY, SECOND_CLIENT_ID
from tests.support.database import list_emails

CLIENT_CREDENTIALS = {"client_id": "com.example.tillday", "client_secret": ANY}


@pytest.fixture
async def session_token(client, apple):
    session = await sign_in_with_apple(client, apple)
    return session["sessionToken"]


async def test_deletion_exchanges_authorization_code(client, apple, session_token):
    await delete_account(client, session_token, AUTHORIZATION_CODE)

    assert apple.token_requests == [
        {"grant_type": "authorization_code", "code": AUTHORIZATION_CODE, **CLIENT_CREDENTIALS}
    ]


async def test_deletion_revokes_refresh_token(client, apple, session_token):
    await delete_account(client, session_token, AUTHORIZATION_CODE)

    assert apple.revocation_requests == [
        {"token": "apple-refresh-token", "token_type_hint": "refresh_token", **CLIENT_CREDENTIALS}
    ]


async def test_code_of_second_client_is_revoked_with_that_client(client, apple, session_token):
    apple.code_client_id = SECOND_CLIENT_ID

    await delete_account(client, session_token, AUTHORIZATION_CODE)

    assert apple.revocation_requests[0]["client_id"] == "com.example.tillday.web"


async def test_client_secret_is_signed_with_team_key(client, apple, session_token):
    await delete_account(client, session_token, AUTHORIZATION_CODE)

    client_secret = jwt.decode_complete(
        apple.token_requests[0]["client_secret"],
        jwt.Key.load(CLIENT_SECRET_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
    )
    assert client_secret["header"]["kid"] == "KEY1234567"
    assert client_secret["payload"]["iss"] == "TEAM123456"
    assert client_secret["payload"]["sub"] == "com.example.tillday"


async def test_code_of_other_subject_is_not_revoked(client, apple, caplog):
    session = await sign_in_with_apple(client, apple, sub="other-subject")

    await delete_account(client, session["sessionToken"], AUTHORIZATION_CODE)

    assert apple.revocation_requests == []
    assert "Apple token revocation failed (SubjectMismatchError)" in caplog.messages


async def test_deletion_without_authorization_code_does_not_call_apple(
    client, apple, session_token
):
    response = await delete_account(client, session_token)

    assert (response.status_code, apple.token_requests) == (204, [])


async def test_deletion_of_email_account_does_not_call_apple(client, apple, mailbox):
    session = await sign_in_with_email(client, mailbox)

    response = await delete_account(client, session["sessionToken"], AUTHORIZATION_CODE)

    assert (response.status_code, apple.token_requests) == (204, [])


async def test_deletion_succeeds_with_rejected_authorization_code(client, database, session_token):
    response = await delete_account(client, session_token, "expired-authorization-code")

    assert (response.status_code, list_emails(database, AccountRecord)) == (204, [])


@pytest.mark.parametrize("failing_path", ["/auth/token", "/auth/revoke"])
async def test_deletion_succeeds_and_logs_when_apple_fails(
    client, apple, session_token, caplog, failing_path
):
    apple.next_response_by_path[failing_path] = web.Response(status=500)

    response = await delete_account(client, session_token, AUTHORIZATION_CODE)

    assert response.status_code == 204
    assert "Apple token revocation failed" in caplog.text
