"""The public representation of an account."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import ConfigDict, field_validator

from app.schemas import ApiModel


class Account(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    user_id: UUID
    email: str | None
    created_at: datetime

    @field_validator("created_at")
    @classmethod
    def convert_to_utc(cls, created_at: datetime) -> datetime:
        return created_at.astimezone(UTC)
