"""Logging that holds no e-mail address, code, token or client IP address."""

import logging


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # Every line of uvicorn's access log starts with the client's IP address.
    logging.getLogger("uvicorn.access").disabled = True
