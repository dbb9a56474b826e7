import time

import jwt
import pytest

from app.models import AccountRecord, EmailCodeRecord
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    SECRET_KEY,
    delete_account,
    sign_in_with_email,
)
from tests.support.database import list_emails

SIGNING_KEY = jwt.Key.load(SECRET_KEY, "HS256")
USER_ID = "0b0f6f0e-5a3c-4f0b-9d57-0e6a2f4c8a11"
YEAR_2100_TIMESTAMP = 4_102_444_800
VALID_CLAIMS = {"sub": USER_ID, "exp": YEAR_2100_TIMESTAMP}


@pytest.mark.parametrize("record_class", [AccountRecord, EmailCodeRecord])
async def test_deletion_removes_only_own_rows(client, mailbox, database, record_class):
    await sign_in_with_email(client, mailbox, OTHER_EMAIL)
    session = await sign_in_with_email(client, mailbox, EMAIL)

    response = await delete_account(client, session["sessionToken"])

    assert response.status_code == 204
    assert list_emails(database, record_class) == ["other@example.com"]


async def test_deletion_of_missing_account_succeeds(client):
    response = await delete_account(client, jwt.encode(VALID_CLAIMS, SIGNING_KEY))

    assert response.status_code == 204


async def test_token_of_deleted_account_does_not_delete_new_account(client, mailbox, database):
    old_session = await sign_in_with_email(client, mailbox)
    await delete_account(client, old_session["sessionToken"])
    await sign_in_with_email(client, mailbox)

    await delete_account(client, old_session["sessionToken"])

    assert list_emails(database, AccountRecord) == ["user@example.com"]


async def test_session_token_identifies_account_for_30_days(client, mailbox):
    session = await sign_in_with_email(client, mailbox)

    claims = jwt.decode(session["sessionToken"], SIGNING_KEY)

    assert claims == {
        "sub": session["account"]["userId"],
        "exp": pytest.approx(time.time() + 30 * 86400, abs=300),
    }


async def test_deletion_requires_bearer_token(client):
    response = await client.delete("/account")

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


@pytest.mark.parametrize(
    "session_token",
    [
        pytest.param("malformed", id="malformed"),
        pytest.param(jwt.encode(VALID_CLAIMS, jwt.Key.load("x" * 32, "HS256")), id="wrong key"),
        pytest.param(jwt.encode(VALID_CLAIMS, jwt.Key.load(SECRET_KEY, "HS512")), id="HS512"),
        pytest.param(jwt.encode(VALID_CLAIMS, None, "none"), id="unsigned"),
        pytest.param(jwt.encode(VALID_CLAIMS | {"exp": 1}, SIGNING_KEY), id="expired"),
        pytest.param(jwt.encode(VALID_CLAIMS | {"sub": "1"}, SIGNING_KEY), id="non-UUID sub"),
        pytest.param(jwt.encode({"sub": USER_ID}, SIGNING_KEY), id="missing exp"),
        pytest.param(jwt.encode({"exp": YEAR_2100_TIMESTAMP}, SIGNING_KEY), id="missing sub"),
    ],
)
async def test_deletion_rejects_invalid_token(client, session_token):
    response = await delete_account(client, session_token)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_session_token")
