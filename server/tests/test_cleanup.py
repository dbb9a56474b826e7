from app.models import EmailCodeRecord
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    post_code_request,
    request_code,
    verify_code,
)
from tests.support.database import advance_time, list_emails
from tests.support.polling import wait_until

CLEANUP_INTERVAL_SECONDS = 0.02


async def test_cleanup_keeps_row_whose_daily_limit_still_applies(create_client, database):
    client = await create_client(CLEANUP_INTERVAL_SECONDS=CLEANUP_INTERVAL_SECONDS)
    await post_code_request(client, EMAIL)
    advance_time(database, hours=1)
    await post_code_request(client, OTHER_EMAIL)

    advance_time(database, hours=23)
    await wait_until(lambda: EMAIL not in list_emails(database, EmailCodeRecord))

    assert list_emails(database, EmailCodeRecord) == ["other@example.com"]


async def test_cleanup_keeps_valid_code_after_send_window_ends(create_client, database, mailbox):
    client = await create_client(CLEANUP_INTERVAL_SECONDS=CLEANUP_INTERVAL_SECONDS)
    await post_code_request(client, OTHER_EMAIL)
    await post_code_request(client, EMAIL)
    advance_time(database, hours=23, minutes=55)
    code = await request_code(client, mailbox, EMAIL)

    advance_time(database, minutes=5)
    await wait_until(lambda: OTHER_EMAIL not in list_emails(database, EmailCodeRecord))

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
