import asyncio

import pytest

from app.auth.language import select_language
from dev.local_smtp_server import run_smtp_server
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    post_code_request,
    submit_wrong_codes,
    verify_code,
)
from tests.support.polling import wait_until


@pytest.mark.parametrize(
    ("accept_language", "subject_template", "expected_text"),
    [
        ("en-US", "{code} is your Tillday sign-in code", "expires in 10 min"),
        ("ko-KR", "[Tillday] 로그인 인증번호 {code}", "10분 동안 한 번만"),
    ],
)
async def test_email_uses_requested_language(
    client, mailbox, accept_language, subject_template, expected_text
):
    await post_code_request(client, headers={"Accept-Language": accept_language})

    [message] = mailbox.messages
    assert message["Subject"] == subject_template.format(code=mailbox.get_last_code())
    assert expected_text in message.get_content()


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [
        ("ko", "ko"),
        ("KO-kr, en", "ko"),
        ("en-US,en;q=0.9,ko;q=0.8", "en"),
        ("en;q=0.5, ko;q=0.9", "ko"),
        ("ja, ko;q=0.1", "ko"),
        ("ko;q=0", "en"),
        ("ko;q=high", "en"),
        ("kok-IN", "en"),
        ("", "en"),
    ],
)
def test_select_language_prefers_highest_quality(accept_language, expected_language):
    assert select_language(accept_language) == expected_language


async def test_email_has_standard_headers(client, mailbox):
    await post_code_request(client)

    [message] = mailbox.messages
    assert message["From"] == "Tillday <sign-in@example.com>"
    assert message["To"] == "user@example.com"
    assert message["Message-ID"].endswith("@example.com>")
    assert "Date" in message


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_email_is_sent_on_authenticated_tls_session(create_client, mailbox, tls_mode):
    async with run_smtp_server(mailbox, tls_mode) as smtp_variables:
        response = await post_code_request(await create_client(**smtp_variables))

    assert response.status_code == 202
    assert mailbox.sessions[0].authenticated


async def test_email_is_not_sent_to_server_without_tls(create_client, mailbox):
    async with run_smtp_server(mailbox, "none") as smtp_variables:
        client = await create_client(SMTP_PORT=smtp_variables["SMTP_PORT"])

        response = await post_code_request(client)

    assert (response.status_code, mailbox.messages) == (503, [])


@pytest.mark.parametrize(
    "variables",
    [
        pytest.param({"SMTP_CA_FILE": ""}, id="untrusted certificate"),
        pytest.param({"SMTP_PASSWORD": "wrong-password"}, id="rejected login"),
    ],
)
async def test_failed_smtp_handshake_returns_503(create_client, mailbox, variables):
    response = await post_code_request(await create_client(**variables))

    assert (response.status_code, mailbox.messages) == (503, [])


async def test_consecutive_emails_share_one_connection(client, mailbox):
    await post_code_request(client, EMAIL)

    await post_code_request(client, OTHER_EMAIL)

    assert mailbox.sessions[0] is mailbox.sessions[1]


async def test_idle_connection_is_replaced(client, mailbox, monkeypatch):
    monkeypatch.setattr("app.smtp_pool.MAX_IDLE_SECONDS", 0)
    await post_code_request(client, EMAIL)

    await post_code_request(client, OTHER_EMAIL)

    assert mailbox.sessions[0] is not mailbox.sessions[1]


async def test_failure_on_reused_connection_is_retried(client, mailbox):
    await post_code_request(client, EMAIL)
    mailbox.reject_next_message("421 Too many messages on this connection")

    response = await post_code_request(client, OTHER_EMAIL)

    assert response.status_code == 202


async def test_failed_send_counts_toward_no_limit(create_client, mailbox):
    client = await create_client(CODE_MAX_SENDS_PER_DAY=1)
    mailbox.reject_next_message()

    failed_response = await post_code_request(client)
    retry_response = await post_code_request(client)

    assert (failed_response.status_code, retry_response.status_code) == (503, 202)


async def test_failed_send_invalidates_its_code(client, mailbox):
    mailbox.reject_next_message()
    await post_code_request(client)

    response = await verify_code(client, mailbox.get_last_code())

    assert response.status_code == 401


async def test_failed_send_of_attempted_code_counts_toward_daily_limit(create_client, mailbox):
    client = await create_client(CODE_MAX_SENDS_PER_DAY=1)
    mailbox.reject_next_message()
    mailbox.reply_allowed.clear()
    pending_request = asyncio.create_task(post_code_request(client))
    await wait_until(lambda: mailbox.messages)
    await submit_wrong_codes(client, mailbox.get_last_code(), attempt_count=1)
    mailbox.reply_allowed.set()
    await pending_request

    response = await post_code_request(client)

    assert response.status_code == 429
