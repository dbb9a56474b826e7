"""Creates and migrates the databases of the dev server, the tests and the benchmark."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import DBAPIError, OperationalError

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 3


class DatabaseSetupError(Exception):
    """Has a one-line message that names DATABASE_URL and omits its password."""

    def __init__(self, error: DBAPIError) -> None:
        reason = str(error.orig).splitlines()[0]
        super().__init__(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to "
            f"postgresql://user:password@host:port/database ({reason})"
        )


def open_connection(url: URL) -> Connection:
    return create_engine(
        url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def execute_database_command(url: URL, template: str) -> None:
    """Execute `template` with the quoted name of `url`'s database in place of `{name}`."""
    try:
        with open_connection(url.set(database=MAINTENANCE_DATABASE)) as connection:
            name = connection.dialect.identifier_preparer.quote_identifier(url.database or "")
            connection.exec_driver_sql(template.format(name=name))
    except DBAPIError as error:
        raise DatabaseSetupError(error) from error


def create_database(url: URL) -> None:
    execute_database_command(url, "CREATE DATABASE {name}")


def drop_database(url: URL) -> None:
    execute_database_command(url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def create_database_if_missing(url: URL) -> None:
    try:
        open_connection(url).close()
    except OperationalError:
        create_database(url)


def create_alembic_config(url: URL) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": url})


def migrate_database(url: URL) -> None:
    command.upgrade(create_alembic_config(url), "head")


@contextmanager
def create_temporary_database(server_url: URL) -> Iterator[URL]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    url = server_url.set(database=f"tillday_temporary_{secrets.token_hex(6)}")
    create_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)
