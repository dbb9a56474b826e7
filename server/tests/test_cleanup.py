import pytest

from app.auth.email_code_statements import DELETE_EXPIRED_CODES
from app.models import EmailCodeRecord
from tests.support.api import (
    EMAIL,
    post_code_request,
    request_code,
    verify_code,
)
from tests.support.database import advance_time, list_emails
from tests.support.polling import wait_until

CLEANUP_INTERVAL_SECONDS = 0.02


@pytest.mark.parametrize(("elapsed_hours", "expected_emails"), [(23, [EMAIL]), (24, [])])
async def test_cleanup_keeps_row_until_send_window_ends(
    client, database, elapsed_hours, expected_emails
):
    await post_code_request(client)
    advance_time(database, hours=elapsed_hours)

    database.execute(DELETE_EXPIRED_CODES)

    assert list_emails(database, EmailCodeRecord) == expected_emails


async def test_cleanup_keeps_valid_code_after_send_window_ends(client, database, mailbox):
    await post_code_request(client)
    advance_time(database, hours=23, minutes=55)
    code = await request_code(client, mailbox)
    advance_time(database, minutes=5)

    database.execute(DELETE_EXPIRED_CODES)

    assert (await verify_code(client, code)).status_code == 200


async def test_cleanup_resumes_after_database_outage(
    create_client, database, database_proxy, proxied_database_url, caplog
):
    client = await create_client(
        DATABASE_URL=proxied_database_url, CLEANUP_INTERVAL_SECONDS=CLEANUP_INTERVAL_SECONDS
    )
    (await post_code_request(client)).raise_for_status()
    database_proxy.disconnect_clients()
    await wait_until(lambda: "Code cleanup failed" in caplog.text)
    advance_time(database, hours=24)

    database_proxy.restore_service()
    await wait_until(lambda: EMAIL not in list_emails(database, EmailCodeRecord))

    assert list_emails(database, EmailCodeRecord) == []
