"""The errors that the API reports, and their OpenAPI descriptions."""

import math
from typing import Any, ClassVar, Literal

from pydantic import Field

from app.schemas import ApiModel

ErrorCode = Literal[
    "invalid_request",
    "invalid_code",
    "invalid_identity_token",
    "invalid_session_token",
    "rate_limited",
    "service_unavailable",
]
OpenApiResponses = dict[int | str, dict[str, Any]]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="English text for developers, not for display.")


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    description: ClassVar[str]
    openapi_extra: ClassVar[dict[str, Any]] = {}

    def __init__(self, message: str | None = None, headers: dict[str, str] | None = None) -> None:
        super().__init__(message or self.description)
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    description = "The request is malformed."


class InvalidCodeError(ApiError):
    status_code = 401
    code = "invalid_code"
    description = "The code is wrong, expired, consumed or exhausted."


class InvalidIdentityTokenError(ApiError):
    status_code = 401
    code = "invalid_identity_token"
    description = "The Apple identity token or its nonce is invalid."


class InvalidSessionTokenError(ApiError):
    status_code = 401
    code = "invalid_session_token"
    description = "The session token is missing, invalid or expired."

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    description = "A rate limit is exceeded."
    openapi_extra: ClassVar[dict[str, Any]] = {
        "headers": {
            "Retry-After": {
                "description": "Seconds until the limit resets.",
                "required": True,
                "schema": {"type": "integer", "minimum": 1},
            }
        }
    }

    def __init__(self, retry_after_seconds: float) -> None:
        super().__init__(headers={"Retry-After": str(max(1, math.ceil(retry_after_seconds)))})


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    description = "An upstream service is unavailable."

    def __init__(self, service_name: str) -> None:
        super().__init__()
        self.service_name = service_name

    def get_log_message(self) -> str:
        # The cause's own message can quote an e-mail address, so only its type is logged.
        return f"{self.service_name} is unavailable ({type(self.__cause__).__name__})"


def describe_errors(*error_classes: type[ApiError]) -> OpenApiResponses:
    return {
        error_class.status_code: {
            "model": ErrorResponse,
            "description": error_class.description,
            **error_class.openapi_extra,
        }
        for error_class in error_classes
    }


# FastAPI's body limit responds in plain text.
CONTENT_TOO_LARGE_RESPONSE: OpenApiResponses = {
    413: {
        "description": "The request body exceeds the size limit.",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    }
}
