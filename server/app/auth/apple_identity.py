"""The user that a verified Apple identity token describes."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from app.email_address import normalize_email


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


def get_verified_email(claims: Mapping[str, Any]) -> str | None:
    email = claims.get("email")
    # Apple sends email_verified as a boolean or as a string.
    if not isinstance(email, str) or claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalize_email(email)
    except ValueError:
        # E-mail sign-in rejects this address too, so there is no account to link.
        return None
