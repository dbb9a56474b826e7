"""SQL for e-mail codes.

Each limit is checked and updated by one statement on the database's clock, so it holds across
concurrent requests and workers.
"""

from datetime import timedelta

from sqlalchemy import Interval, bindparam, case, delete, func, null, select, update
from sqlalchemy.dialects.postgresql import insert

from app.models import AccountRecord, EmailCodeRecord

SEND_WINDOW = timedelta(days=1)

_matches_address = EmailCodeRecord.email == bindparam("address")
_is_send_window_open = EmailCodeRecord.send_window_ends_at > func.now()
_is_daily_limit_reached = _is_send_window_open & (
    EmailCodeRecord.send_count >= bindparam("max_sends")
)
_next_send_at = func.greatest(
    EmailCodeRecord.cooldown_ends_at,
    case((_is_daily_limit_reached, EmailCodeRecord.send_window_ends_at)),
)

_insert_code = insert(EmailCodeRecord).values(
    email=bindparam("address"),
    code_digest=bindparam("digest"),
    expires_at=func.now() + bindparam("ttl", type_=Interval),
    attempt_count=0,
    cooldown_ends_at=func.now() + bindparam("cooldown", type_=Interval),
    send_count=1,
    send_window_ends_at=func.now() + SEND_WINDOW,
)

# Returns no row when the cooldown or the daily limit applies.
UPSERT_CODE = _insert_code.on_conflict_do_update(
    index_elements=[EmailCodeRecord.email],
    set_={
        "code_digest": _insert_code.excluded.code_digest,
        "expires_at": _insert_code.excluded.expires_at,
        "attempt_count": _insert_code.excluded.attempt_count,
        "cooldown_ends_at": _insert_code.excluded.cooldown_ends_at,
        "send_count": case((_is_send_window_open, EmailCodeRecord.send_count + 1), else_=1),
        "send_window_ends_at": case(
            (_is_send_window_open, EmailCodeRecord.send_window_ends_at),
            else_=_insert_code.excluded.send_window_ends_at,
        ),
    },
    where=_next_send_at <= func.now(),
).returning(EmailCodeRecord.email)

SELECT_TIME_UNTIL_NEXT_SEND = select(_next_send_at - func.now()).where(_matches_address)

# A code that was attempted still counts toward the daily limit. Otherwise an SMTP outage
# would allow unlimited attempts.
CANCEL_UNDELIVERED_CODE = (
    update(EmailCodeRecord)
    .where(_matches_address, EmailCodeRecord.code_digest == bindparam("digest"))
    .values(
        code_digest=null(),
        cooldown_ends_at=func.now(),
        send_count=case(
            (EmailCodeRecord.attempt_count == 0, EmailCodeRecord.send_count - 1),
            else_=EmailCodeRecord.send_count,
        ),
    )
)

# Counts the attempt and clears a matching digest. Returns no row without a usable code.
_attempt = (
    update(EmailCodeRecord)
    .where(
        _matches_address,
        EmailCodeRecord.code_digest.is_not(None),
        EmailCodeRecord.expires_at > func.now(),
        EmailCodeRecord.attempt_count < bindparam("max_attempts"),
    )
    .values(
        attempt_count=EmailCodeRecord.attempt_count + 1,
        code_digest=func.nullif(EmailCodeRecord.code_digest, bindparam("digest")),
    )
    .returning(EmailCodeRecord.email, EmailCodeRecord.code_digest.is_(None).label("is_consumed"))
    .cte("attempt")
)

# Returns the account only when the attempt consumes the code. The upsert is part of the same
# statement, so a code is never consumed without an account.
REDEEM_CODE = (
    insert(AccountRecord)
    .from_select([AccountRecord.email], select(_attempt.c.email).where(_attempt.c.is_consumed))
    .on_conflict_do_update(
        index_elements=[AccountRecord.email], set_={"email": AccountRecord.email}
    )
    .returning(AccountRecord)
)

DELETE_EXPIRED_CODES = delete(EmailCodeRecord).where(
    EmailCodeRecord.expires_at <= func.now(),
    EmailCodeRecord.cooldown_ends_at <= func.now(),
    ~_is_send_window_open,
)
