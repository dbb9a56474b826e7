"""Alembic's entry point. Migrates the caller's `database_url` attribute or DATABASE_URL."""

from alembic import context
from sqlalchemy import URL, NullPool, create_engine

from app.config import DatabaseSettings, load_settings
from app.database import parse_database_url
from app.models import Base


def get_database_url() -> URL:
    database_url: URL | None = context.config.attributes.get("database_url")
    return database_url or parse_database_url(load_settings(DatabaseSettings).database_url)


def run_migrations_offline() -> None:
    context.configure(dialect_name="postgresql", target_metadata=Base.metadata, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()


def run_migrations_online() -> None:
    with create_engine(get_database_url(), poolclass=NullPool).begin() as connection:
        context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
        context.run_migrations()


if context.is_offline_mode():
    run_migrations_offline()
else:
    run_migrations_online()
