import asyncio

from dev.server_process import run_server_process
from scripts.export_openapi import OPENAPI_PATH, render_openapi
from tests.support.processes import PRODUCTION_ARGUMENTS, run_module

SCHEMATHESIS_CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]
SCHEMATHESIS_ARGUMENTS = [
    *["schemathesis.cli", "run", str(OPENAPI_PATH)],
    f"--checks={','.join(SCHEMATHESIS_CHECKS)}",
    "--phases=examples,coverage,fuzzing",
    "--max-examples=50",
    "--seed=1",
]


def test_openapi_file_matches_app():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


async def test_generated_requests_get_documented_responses(environment):
    variables = {"IP_RATE_LIMIT": "100000/minute"}
    async with run_server_process(PRODUCTION_ARGUMENTS, variables) as server:
        result = await asyncio.to_thread(
            run_module, [*SCHEMATHESIS_ARGUMENTS, f"--url={server.base_url}"]
        )

    assert result.returncode == 0, result.stdout
