"""Request and response bodies of the sign-in routes."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from app.accounts.schemas import Account
from app.auth.email_codes import CODE_LENGTH
from app.email_address import normalize_email
from app.schemas import ApiModel

# Example: the space in "123 456"
CODE_SEPARATOR = re.compile(r"[\s-]")


def normalize_code(code: str) -> str:
    # NFKC converts the full-width digits of East Asian keyboards to ASCII.
    digits = CODE_SEPARATOR.sub("", unicodedata.normalize("NFKC", code))
    if not (len(digits) == CODE_LENGTH and digits.isascii() and digits.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return digits


EmailAddress = Annotated[
    str,
    Field(
        max_length=320,
        description="Case and surrounding whitespace are ignored.",
        json_schema_extra={"format": "email"},
    ),
    AfterValidator(normalize_email),
]
SignInCode = Annotated[
    str,
    Field(
        max_length=32,
        description="Six digits. Whitespace and hyphens are ignored.",
        examples=["123456"],
    ),
    AfterValidator(normalize_code),
]


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailCodeResponse(ApiModel):
    expires_in_seconds: int = Field(description="Lifetime of the code.")
    resend_after_seconds: int = Field(description="Cooldown before the next request.")


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: SignInCode


class AppleSignInRequest(ApiModel):
    identity_token: str = Field(min_length=1, max_length=8192)
    nonce: str = Field(
        min_length=1,
        max_length=256,
        description="The raw nonce. The identity token carries its SHA-256 in hexadecimal.",
    )


class Session(ApiModel):
    session_token: str
    account: Account
