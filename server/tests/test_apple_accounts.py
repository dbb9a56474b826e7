import pytest

from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    sign_in_with_apple,
    sign_in_with_email,
)


@pytest.mark.parametrize(
    ("claims", "expected_email"),
    [
        ({"email_verified": True}, "user@example.com"),
        ({"email_verified": "true"}, "user@example.com"),
        ({"email": "User@Example.com"}, "user@example.com"),
        ({"email_verified": False}, None),
        ({"email_verified": "false"}, None),
        ({"email_verified": None}, None),
        ({"email": None}, None),
        ({"email": "invalid"}, None),
    ],
)
async def test_new_account_stores_only_verified_address(client, apple, claims, expected_email):
    session = await sign_in_with_apple(client, apple, **claims)

    assert session["account"]["email"] == expected_email


@pytest.mark.parametrize("later_email", [EMAIL, OTHER_EMAIL, None])
async def test_subject_takes_precedence_over_address(client, apple, mailbox, later_email):
    await sign_in_with_email(client, mailbox, OTHER_EMAIL)
    first_session = await sign_in_with_apple(client, apple, email=EMAIL)

    later_session = await sign_in_with_apple(client, apple, email=later_email)

    assert later_session["account"] == first_session["account"]


async def test_verified_address_links_to_email_account(client, apple, mailbox):
    email_session = await sign_in_with_email(client, mailbox)

    apple_session = await sign_in_with_apple(client, apple)

    assert apple_session["account"] == email_session["account"]


async def test_email_sign_in_returns_account_created_with_apple(client, apple, mailbox):
    apple_session = await sign_in_with_apple(client, apple)

    email_session = await sign_in_with_email(client, mailbox)

    assert email_session["account"] == apple_session["account"]


async def test_unverified_address_does_not_link(client, apple, mailbox):
    email_session = await sign_in_with_email(client, mailbox)

    apple_session = await sign_in_with_apple(client, apple, email_verified="false")

    assert apple_session["account"]["userId"] != email_session["account"]["userId"]


async def test_account_with_other_subject_does_not_link(client, apple):
    first_session = await sign_in_with_apple(client, apple, sub="first-subject")

    second_session = await sign_in_with_apple(client, apple, sub="second-subject")

    assert second_session["account"]["userId"] != first_session["account"]["userId"]
    assert second_session["account"]["email"] is None
