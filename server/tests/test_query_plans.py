import pytest
from sqlalchemy import Engine, event, text

from tests.support.api import (
    delete_account,
    post_code_request,
    sign_in_with_apple,
    sign_in_with_email,
)

SEED_ROWS = text("""
    INSERT INTO accounts (email, apple_subject)
    SELECT n || '@example.com', 'subject-' || n FROM generate_series(1, 5000) AS n;
    INSERT INTO email_codes
        (email, expires_at, attempt_count, cooldown_ends_at, send_count, send_window_ends_at)
    SELECT email, now(), 0, now(), 1, now() FROM accounts;
    ANALYZE accounts, email_codes;
""")


@pytest.fixture
def parameters_by_query(client, database):
    """Seed both tables, then record each query that the app compiles and executes."""
    database.execute(SEED_ROWS)
    recorded_queries = {}

    def record_query(connection, cursor, query, parameters, context, executemany):
        if context.compiled is not None:
            recorded_queries[query] = parameters

    event.listen(Engine, "before_cursor_execute", record_query)
    yield recorded_queries
    event.remove(Engine, "before_cursor_execute", record_query)


def explain_queries(database, parameters_by_query):
    return [
        "\n".join(database.exec_driver_sql(f"EXPLAIN {query}", parameters).scalars())
        for query, parameters in parameters_by_query.items()
    ]


async def test_request_path_has_no_sequential_scan(
    client, mailbox, apple, database, parameters_by_query
):
    mailbox.reject_next_message()
    await post_code_request(client)
    await sign_in_with_email(client, mailbox)
    await post_code_request(client)
    session = await sign_in_with_apple(client, apple)
    await delete_account(client, session["sessionToken"])

    plans = explain_queries(database, parameters_by_query)

    assert len(plans) == 8
    assert "Seq Scan" not in "\n".join(plans)
