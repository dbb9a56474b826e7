"""The PostgreSQL connection pool."""

import asyncio
import math
from collections.abc import Mapping
from typing import Any

from pydantic import SecretStr
from sqlalchemy import URL, CursorResult, Executable, exc, make_url
from sqlalchemy.ext.asyncio import create_async_engine

from app.errors import ServiceUnavailableError

DRIVER_NAME = "postgresql+psycopg"
ACCEPTED_SCHEMES = {"postgres", "postgresql", DRIVER_NAME}


def parse_database_url(database_url: SecretStr) -> URL:
    error_message = "must have the form postgresql://user:password@host:port/database"
    try:
        url = make_url(database_url.get_secret_value().strip())
    except (exc.ArgumentError, ValueError):
        raise ValueError(error_message) from None
    if url.drivername not in ACCEPTED_SCHEMES:
        raise ValueError(error_message)
    return url.set(drivername=DRIVER_NAME)


class Database:
    """Executes each statement in its own transaction.

    Autocommit means that an error response never rolls back an attempt counter, and that no
    connection or row lock is held during an outbound call.
    """

    def __init__(self, database_url: SecretStr, pool_size: int, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self.engine = create_async_engine(
            parse_database_url(database_url),
            isolation_level="AUTOCOMMIT",
            pool_size=pool_size,
            max_overflow=0,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={"connect_timeout": math.ceil(timeout_seconds)},
        )

    async def execute(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> CursorResult[Any]:
        """Return the buffered result, or raise ServiceUnavailableError during an outage."""
        # asyncio.timeout would also wait for the cancellation, which takes psycopg up to
        # 10 more seconds when the server does not respond.
        task = asyncio.create_task(self._execute_on_connection(statement, parameters))
        try:
            return await asyncio.wait_for(asyncio.shield(task), self._timeout_seconds)
        except (exc.OperationalError, exc.InterfaceError, TimeoutError) as error:
            raise ServiceUnavailableError("PostgreSQL") from error
        finally:
            task.cancel()

    async def close(self) -> None:
        await self.engine.dispose()

    async def _execute_on_connection(
        self, statement: Executable, parameters: Mapping[str, object] | None
    ) -> CursorResult[Any]:
        async with self.engine.connect() as connection:
            return await connection.execute(statement, parameters)
