import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.models import Base
from dev.databases import (
    ALEMBIC_CONFIG_PATH,
    create_alembic_config,
    create_temporary_database,
    open_connection,
)
from tests.support.processes import run_module


@pytest.fixture
def downgraded_url(database_url):
    with create_temporary_database(database_url) as url:
        command.downgrade(create_alembic_config(url), "base")
        yield url


def get_table_names(url):
    with open_connection(url) as connection:
        return set(inspect(connection).get_table_names())


def test_migrated_schema_matches_models(database):
    context = MigrationContext.configure(database, opts={"compare_server_default": True})

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(downgraded_url):
    assert get_table_names(downgraded_url) == {"alembic_version"}


def test_upgrade_command_requires_only_database_url(downgraded_url, set_environment):
    set_environment(DATABASE_URL=downgraded_url.render_as_string(hide_password=False))

    run_module(["alembic", f"--config={ALEMBIC_CONFIG_PATH}", "upgrade", "head"])

    assert get_table_names(downgraded_url) == {"accounts", "alembic_version", "email_codes"}
