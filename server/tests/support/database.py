"""Direct access to the test database."""

from datetime import timedelta

from sqlalchemy import select, update

from app.models import EmailCodeRecord


def advance_time(database, **duration):
    """Simulate elapsed time by moving every stored deadline back by `duration`."""
    elapsed = timedelta(**duration)
    database.execute(
        update(EmailCodeRecord).values(
            expires_at=EmailCodeRecord.expires_at - elapsed,
            cooldown_ends_at=EmailCodeRecord.cooldown_ends_at - elapsed,
            send_window_ends_at=EmailCodeRecord.send_window_ends_at - elapsed,
        )
    )


def list_emails(database, record_class):
    return database.scalars(select(record_class.email).order_by(record_class.email)).all()


def get_server_address(database):
    """Return the Unix socket path or the (host, port) pair that `database` is connected to."""
    info = database.connection.driver_connection.info
    if info.host.startswith("/"):
        return f"{info.host}/.s.PGSQL.{info.port}"
    return (info.host, info.port)
