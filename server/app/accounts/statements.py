"""SQL for accounts."""

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from app.models import AccountRecord, EmailCodeRecord

_insert_account = insert(AccountRecord)

# DO NOTHING would return no row for an existing account, so the upsert rewrites its key.
UPSERT_BY_APPLE_SUBJECT = (
    _insert_account.values(apple_subject=bindparam("subject"))
    .on_conflict_do_update(
        index_elements=[AccountRecord.apple_subject],
        set_={"apple_subject": _insert_account.excluded.apple_subject},
    )
    .returning(AccountRecord)
)

SELECT_BY_APPLE_SUBJECT = select(AccountRecord).where(
    AccountRecord.apple_subject == bindparam("subject")
)

# Changes nothing when the address's account already has an Apple subject.
LINK_APPLE_SUBJECT = _insert_account.values(
    email=bindparam("address"), apple_subject=bindparam("subject")
).on_conflict_do_update(
    index_elements=[AccountRecord.email],
    set_={"apple_subject": _insert_account.excluded.apple_subject},
    where=AccountRecord.apple_subject.is_(None),
)

_deleted_account = (
    delete(AccountRecord)
    .where(AccountRecord.user_id == bindparam("user_id"))
    .returning(AccountRecord.email, AccountRecord.apple_subject)
    .cte("deleted_account")
)
_deleted_codes = (
    delete(EmailCodeRecord)
    .where(EmailCodeRecord.email == select(_deleted_account.c.email).scalar_subquery())
    .cte("deleted_codes")
)

DELETE_ACCOUNT_AND_CODES = select(_deleted_account.c.apple_subject).add_cte(_deleted_codes)
