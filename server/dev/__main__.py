"""The development entry point: `python -m dev`."""

import uvicorn

from app.config import load_settings
from app.database import parse_database_url
from app.logging_config import configure_logging
from dev.databases import DatabaseSetupError, create_database_if_missing, migrate_database
from dev.main import create_dev_app
from dev.settings import DevSettings


def main() -> None:
    settings = load_settings(DevSettings)
    database_url = parse_database_url(settings.database_url)
    try:
        create_database_if_missing(database_url)
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from None
    migrate_database(database_url)
    configure_logging()
    uvicorn.run(create_dev_app(settings), host="127.0.0.1", port=settings.port, access_log=False)


if __name__ == "__main__":
    main()
