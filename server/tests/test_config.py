import pytest
from pydantic import SecretStr

from app.config import AppleSettings, Settings, SmtpSettings, load_settings
from app.database import parse_database_url


@pytest.mark.parametrize(
    ("settings_class", "name", "value"),
    [
        (Settings, "DATABASE_URL", ""),
        (Settings, "DATABASE_URL", "sqlite:///tillday.db"),
        (Settings, "SECRET_KEY", ""),
        (Settings, "SECRET_KEY", "a" * 31),
        (Settings, "IP_RATE_LIMIT", "invalid"),
        (Settings, "IP_RATE_LIMIT", "1/second;10/hour"),
        (Settings, "CODE_MAX_ATTEMPTS", "0"),
        (SmtpSettings, "SMTP_PASSWORD", ""),
        (SmtpSettings, "SMTP_TLS_MODE", "none"),
        (SmtpSettings, "SMTP_TIMEOUT_SECONDS", "11"),
        (AppleSettings, "APPLE_CLIENT_IDS", ","),
        (AppleSettings, "APPLE_PRIVATE_KEY", ""),
        (AppleSettings, "APPLE_PRIVATE_KEY", "invalid"),
    ],
)
async def test_missing_or_invalid_variable_is_named(
    environment, set_environment, settings_class, name, value
):
    set_environment(**{name: value})

    with pytest.raises(SystemExit, match=f"Invalid configuration. {name}: "):
        load_settings(settings_class)


def test_configuration_error_omits_values(set_environment):
    set_environment(DATABASE_URL="postgresql://user:hunter2@localhost:port", SECRET_KEY="hunter2")

    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)

    assert "hunter2" not in str(exit_info.value)


async def test_private_key_accepts_escaped_line_breaks(environment, set_environment):
    pem = environment["APPLE_PRIVATE_KEY"]
    set_environment(APPLE_PRIVATE_KEY=pem.replace("\n", "\\n"))

    assert AppleSettings().private_key.get_secret_value() == pem


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme):
    url = parse_database_url(SecretStr(f"{scheme}://user@localhost/tillday"))

    assert str(url) == "postgresql+psycopg://user@localhost/tillday"
