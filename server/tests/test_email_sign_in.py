import hmac
from datetime import datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from app.auth.email_codes import generate_code
from app.models import AccountRecord, EmailCodeRecord
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    SECRET_KEY,
    post_code_request,
    request_code,
    sign_in_with_email,
    submit_wrong_codes,
    verify_code,
)
from tests.support.database import advance_time, list_emails

INVALID_CODE_ERROR = {
    "code": "invalid_code",
    "message": "The code is wrong, expired, consumed or exhausted.",
}


async def test_verify_returns_new_account(client, mailbox):
    code = await request_code(client, mailbox)

    response = await verify_code(client, code)

    account = response.json()["account"]
    assert account.keys() == {"userId", "email", "createdAt"}
    assert UUID(account["userId"]).version == 4
    assert account["email"] == "user@example.com"
    assert datetime.fromisoformat(account["createdAt"]).utcoffset() == timedelta(0)


async def test_second_sign_in_returns_same_account(client, mailbox, database):
    first_session = await sign_in_with_email(client, mailbox)
    advance_time(database, seconds=60)

    second_session = await sign_in_with_email(client, mailbox)

    assert second_session["account"] == first_session["account"]


@pytest.mark.parametrize("email", [EMAIL, OTHER_EMAIL], ids=["known", "unknown"])
async def test_request_response_does_not_reveal_account(client, mailbox, database, email):
    await sign_in_with_email(client, mailbox, EMAIL)
    advance_time(database, seconds=60)

    response = await post_code_request(client, email)

    assert response.status_code == 202
    assert response.json() == {"expiresInSeconds": 600, "resendAfterSeconds": 60}


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        ("  User@Example.COM\n", "user@example.com"),
        ("user@한국.kr", "user@xn--3e0b707e.kr"),
        ("o'brien--%s{code}+tag@example.com", "o'brien--%s{code}+tag@example.com"),
    ],
)
async def test_sign_in_uses_normalized_address(client, mailbox, typed_email, expected_email):
    session = await sign_in_with_email(client, mailbox, typed_email)

    assert session["account"]["email"] == expected_email
    assert mailbox.recipients == [expected_email]


@pytest.mark.parametrize(
    "typed_code",
    ["123 456", " 123456\n", "123-456", "１２３４５６"],  # noqa: RUF001
)
async def test_verify_accepts_formatted_code(client, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: 123456)
    await post_code_request(client)

    response = await verify_code(client, typed_code)

    assert response.status_code == 200


def test_generated_code_keeps_leading_zeros(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: 42)

    assert generate_code() == "000042"


async def test_verify_rejects_wrong_code_without_creating_account(client, mailbox, database):
    code = await request_code(client, mailbox)

    [response] = await submit_wrong_codes(client, code, attempt_count=1)

    assert (response.status_code, response.json()) == (401, INVALID_CODE_ERROR)
    assert list_emails(database, AccountRecord) == []


async def test_verify_rejects_consumed_code(client, mailbox):
    code = await request_code(client, mailbox)
    await verify_code(client, code)

    response = await verify_code(client, code)

    assert (response.status_code, response.json()) == (401, INVALID_CODE_ERROR)


async def test_verify_rejects_code_of_other_address(client, mailbox):
    code = await request_code(client, mailbox, OTHER_EMAIL)

    response = await verify_code(client, code, EMAIL)

    assert (response.status_code, response.json()) == (401, INVALID_CODE_ERROR)


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(
    client, mailbox, database, elapsed_minutes, expected_status
):
    code = await request_code(client, mailbox)
    advance_time(database, minutes=elapsed_minutes)

    response = await verify_code(client, code)

    assert response.status_code == expected_status


async def test_resend_invalidates_previous_code(client, mailbox, database):
    previous_code = await request_code(client, mailbox)
    advance_time(database, seconds=60)
    await request_code(client, mailbox)

    response = await verify_code(client, previous_code)

    assert response.status_code == 401


async def test_code_is_stored_as_hmac_of_address_and_code(client, mailbox, database):
    code = await request_code(client, mailbox)

    stored_digest = database.scalar(select(EmailCodeRecord.code_digest))

    message = f"email-code:user@example.com:{code}"
    assert stored_digest == hmac.digest(SECRET_KEY.encode(), message.encode(), "sha256")
