"""Stateless session tokens. A token authorizes only the deletion of its account."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from app.config import Settings
from app.errors import InvalidSessionTokenError


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), "HS256")


def create_session_token(user_id: UUID, settings: Settings) -> str:
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_ttl_days)
    claims = {"sub": str(user_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings))


def verify_session_token(session_token: str, settings: Settings) -> UUID:
    """Return the token's user ID, or raise InvalidSessionTokenError."""
    try:
        claims = jwt.decode(
            session_token, load_signing_key(settings), options={"require": ["sub", "exp"]}
        )
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise InvalidSessionTokenError from error
