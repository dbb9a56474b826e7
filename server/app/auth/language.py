"""Accept-Language negotiation."""

import re
from typing import Literal

Language = Literal["en", "ko"]

# Example: "ko-kr;q=0.9"
SUPPORTED_LANGUAGE_RANGE = re.compile(
    r"(?P<language>en|ko)(?:[-_][a-z0-9]+)*(?:\s*;\s*q=(?P<quality>[01](?:\.[0-9]*)?))?"
)


def select_language(accept_language: str) -> Language:
    """Return the supported language with the highest quality value; English by default."""
    best_language, best_quality = "en", 0.0
    for language_range in accept_language.lower().split(","):
        match = SUPPORTED_LANGUAGE_RANGE.fullmatch(language_range.strip())
        if match and (quality := float(match["quality"] or 1)) > best_quality:
            best_language, best_quality = match["language"], quality
    return "ko" if best_language == "ko" else "en"
