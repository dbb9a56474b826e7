"""Resolves Apple identities to accounts, and deletes accounts."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from app.accounts import statements
from app.accounts.schemas import Account
from app.auth.apple_identity import AppleIdentity
from app.database import Database


class AccountService:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def upsert_apple_account(self, identity: AppleIdentity) -> Account:
        """Match by subject, then by verified address, else create an account without one."""
        parameters = {"subject": identity.subject}
        result = await self._database.execute(statements.SELECT_BY_APPLE_SUBJECT, parameters)
        if (row := result.first()) is not None:
            return Account.model_validate(row)

        if identity.verified_email is not None:
            # A concurrent request can store the subject first; the upsert below returns its row.
            with suppress(IntegrityError):
                await self._database.execute(
                    statements.LINK_APPLE_SUBJECT,
                    {**parameters, "address": identity.verified_email},
                )
        result = await self._database.execute(statements.UPSERT_BY_APPLE_SUBJECT, parameters)
        return Account.model_validate(result.one())

    async def delete_account(self, user_id: UUID) -> str | None:
        """Delete the account and its codes, if it exists, and return its Apple subject."""
        result = await self._database.execute(
            statements.DELETE_ACCOUNT_AND_CODES, {"user_id": user_id}
        )
        return result.scalar()
