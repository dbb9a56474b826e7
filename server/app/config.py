"""Settings, read from environment variables and an optional `.env` file."""

from typing import Annotated, Literal, TypeVar

import limits
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from app.database import parse_database_url
from app.email_address import normalize_email

# The mobile app abandons a request after 15 seconds.
TimeoutSeconds = Annotated[float, Field(gt=0, le=10)]
Port = Annotated[int, Field(ge=1, le=65535)]
SecretKey = Annotated[SecretStr, Field(min_length=32)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: SecretStr
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: TimeoutSeconds = 5

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr) -> SecretStr:
        parse_database_url(database_url)
        return database_url


class Settings(DatabaseSettings):
    secret_key: SecretKey
    session_ttl_days: PositiveInt = 30
    code_ttl_minutes: PositiveInt = 10
    code_max_attempts: PositiveInt = 5
    code_resend_cooldown_seconds: NonNegativeInt = 60
    code_max_sends_per_day: PositiveInt = 10
    ip_rate_limit: str = "60/minute"
    max_body_bytes: PositiveInt = 16 * 1024
    cleanup_interval_seconds: float = Field(default=600, gt=0)

    @field_validator("ip_rate_limit")
    @classmethod
    def validate_ip_rate_limit(cls, ip_rate_limit: str) -> str:
        if len(limits.parse_many(ip_rate_limit)) != 1:
            raise ValueError("must be a single limit, such as 60/minute")
        return ip_rate_limit


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: Port = 587
    tls_mode: Literal["starttls", "implicit"] = "starttls"
    ca_file: FilePath | None = None
    username: str
    password: SecretStr
    from_address: Annotated[str, AfterValidator(normalize_email)]
    pool_size: PositiveInt = 10
    timeout_seconds: TimeoutSeconds = 8


class AppleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APPLE_")

    client_ids: Annotated[list[str], NoDecode, Field(min_length=1)]
    team_id: str
    key_id: str
    private_key: SecretStr
    issuer: str = "https://appleid.apple.com"
    jwks_url: str = "https://appleid.apple.com/auth/keys"
    token_url: str = "https://appleid.apple.com/auth/token"  # noqa: S105
    revocation_url: str = "https://appleid.apple.com/auth/revoke"
    jwks_ttl_seconds: NonNegativeInt = 3600
    jwks_refetch_interval_seconds: NonNegativeInt = 60
    timeout_seconds: TimeoutSeconds = 8

    @field_validator("client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, client_ids: object) -> object:
        return client_ids.replace(",", " ").split() if isinstance(client_ids, str) else client_ids

    @field_validator("private_key")
    @classmethod
    def validate_private_key(cls, private_key: SecretStr) -> SecretStr:
        # Secret stores that hold one line per value escape the PEM's line breaks.
        pem = private_key.get_secret_value().replace("\\n", "\n")
        error_message = "must be the unencrypted elliptic-curve key from Apple's .p8 file"
        try:
            parsed_key = load_pem_private_key(pem.encode(), password=None)
        except (TypeError, ValueError) as error:
            raise ValueError(error_message) from error
        if not isinstance(parsed_key, EllipticCurvePrivateKey):
            raise ValueError(error_message)
        return SecretStr(pem)


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        messages = [
            f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise SystemExit(f"Invalid configuration. {'; '.join(messages)}") from None
