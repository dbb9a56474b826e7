"""The database schema. Every change needs a migration."""

import uuid
from datetime import datetime
from typing import ClassVar

from sqlalchemy import DateTime, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar = {str: Text, datetime: DateTime(timezone=True)}


class AccountRecord(Base):
    __tablename__ = "accounts"

    user_id: Mapped[uuid.UUID] = mapped_column(
        primary_key=True, server_default=func.gen_random_uuid()
    )
    # Verified addresses only: e-mail sign-in grants access to the account that holds one.
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class EmailCodeRecord(Base):
    """The current code and the send limits of one address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # NULL after the code is consumed or its delivery fails.
    code_digest: Mapped[bytes | None]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
    cooldown_ends_at: Mapped[datetime]
    send_count: Mapped[int]
    send_window_ends_at: Mapped[datetime]
