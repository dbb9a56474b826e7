"""The account deletion route."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Header, status

from app.dependencies import ServicesDep, UserIdDep
from app.errors import InvalidRequestError, InvalidSessionTokenError, describe_errors

router = APIRouter(tags=["account"])


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(InvalidSessionTokenError, InvalidRequestError),
)
async def delete_account(
    user_id: UserIdDep,
    services: ServicesDep,
    background_tasks: BackgroundTasks,
    authorization_code: Annotated[
        str | None,
        Header(
            alias="Apple-Authorization-Code",
            description="A fresh authorization code, used to revoke the account's Apple tokens.",
        ),
    ] = None,
) -> None:
    """Delete the account. Also succeeds when it is already deleted, so a retry is safe."""
    apple_subject = await services.accounts.delete_account(user_id)
    if apple_subject and authorization_code:
        background_tasks.add_task(
            services.apple_client.revoke_tokens, authorization_code, apple_subject
        )
