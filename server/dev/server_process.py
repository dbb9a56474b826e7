"""Runs a uvicorn server in a child process, for the tests and the benchmark."""

import asyncio
import os
import re
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05
# Example: "Uvicorn running on http://127.0.0.1:8000 (Press CTRL+C to quit)"
STARTUP_MESSAGE = re.compile(r"Uvicorn running on (?P<base_url>\S+) ")


@dataclass(frozen=True)
class ServerProcess:
    base_url: str
    log_path: Path


def build_environment(variables: dict[str, str]) -> dict[str, str]:
    return {**os.environ, "PYTHONPATH": str(SERVER_DIRECTORY), **variables}


def find_base_url(log_path: Path, process: asyncio.subprocess.Process) -> str | None:
    log = log_path.read_text()
    if process.returncode is not None:
        raise RuntimeError(f"The server exited with status {process.returncode}:\n{log}")
    match = STARTUP_MESSAGE.search(log)
    return match["base_url"] if match else None


@asynccontextmanager
async def run_server_process(
    module_arguments: list[str], variables: dict[str, str]
) -> AsyncIterator[ServerProcess]:
    """Run `python -m <module_arguments>` in an empty directory, so that no `.env` applies."""
    with TemporaryDirectory() as directory:
        log_path = Path(directory, "server.log")
        with log_path.open("wb") as log_file:
            process = await asyncio.create_subprocess_exec(
                *[sys.executable, "-m", *module_arguments],
                cwd=directory,
                env=build_environment(variables),
                stdout=log_file,
                stderr=log_file,
            )
        try:
            async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
                while (base_url := find_base_url(log_path, process)) is None:
                    await asyncio.sleep(POLL_INTERVAL_SECONDS)
            yield ServerProcess(base_url, log_path)
        finally:
            if process.returncode is None:
                process.terminate()
            await process.wait()
