"""Development defaults. Environment variables override them."""

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from app.config import Port, SecretKey, Settings


class DevSettings(Settings):
    # `.env` holds production values, which the test logins must never reach.
    model_config = SettingsConfigDict(env_file=None)

    # Without a host or user, libpq applies the PG* variables and then its own defaults.
    database_url: SecretStr = SecretStr("postgresql:///tillday_dev")
    secret_key: SecretKey = SecretStr("development-secret-key-not-for-production")
    ip_rate_limit: str = "100000/minute"
    port: Port = 8000
