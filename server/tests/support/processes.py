"""Runs the server's commands in child processes."""

import subprocess
import sys

from dev.server_process import build_environment

PRODUCTION_ARGUMENTS = ["uvicorn", "app.asgi:app", "--port=0"]
TIMEOUT_SECONDS = 180


def run_module(module_arguments, **variables):
    """Run `python -m <module_arguments>` to completion, with stderr merged into stdout."""
    return subprocess.run(
        [sys.executable, "-m", *module_arguments],
        env=build_environment(variables),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )
