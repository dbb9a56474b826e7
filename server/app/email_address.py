"""The canonical form in which addresses are stored and compared."""

from email_validator import validate_email

# Mail software decodes an RFC 2047 encoded word such as "=?utf-8?q?a=40b?=" to another address.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(email: str) -> str:
    """Return `email` trimmed, in lower case and with a Punycode domain, or raise ValueError."""
    ascii_email = validate_email(
        email.strip(), allow_smtputf8=False, check_deliverability=False
    ).ascii_email
    if ascii_email is None or ENCODED_WORD_PREFIX in ascii_email:
        raise ValueError("The part before the @-sign must be unencoded ASCII.")
    return ascii_email.lower()
