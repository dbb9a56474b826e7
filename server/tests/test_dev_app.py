import httpx2
import pytest

from dev.main import create_dev_app
from dev.settings import DevSettings
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    post_code_request,
    post_identity_token,
    verify_code,
)


@pytest.fixture
async def dev_client(environment):
    dev_app = create_dev_app(DevSettings())
    async with (
        dev_app.app.router.lifespan_context(dev_app.app),
        httpx2.AsyncClient(
            transport=httpx2.ASGITransport(dev_app), base_url="http://localhost"
        ) as client,
    ):
        yield client


async def test_last_code_is_null_before_any_request(dev_client):
    response = await dev_client.get("/dev/last-code")

    assert (response.status_code, response.json()) == (200, None)


async def test_last_code_signs_in(dev_client):
    await post_code_request(dev_client)
    last_code = (await dev_client.get("/dev/last-code")).json()

    response = await verify_code(dev_client, last_code["code"])

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("query", "expected_email"), [({}, OTHER_EMAIL), ({"email": " User@Example.com"}, EMAIL)]
)
async def test_last_code_selects_newest_matching_email(dev_client, query, expected_email):
    await post_code_request(dev_client, EMAIL)
    await post_code_request(dev_client, OTHER_EMAIL)

    response = await dev_client.get("/dev/last-code", params=query)

    assert response.json()["email"] == expected_email


async def test_code_is_printed(dev_client, capsys):
    await post_code_request(dev_client)

    assert capsys.readouterr().out.startswith("Sign-in code for user@example.com: ")


@pytest.mark.parametrize(
    ("identity_token", "expected_status"), [("dev-apple-token", 200), ("other-token", 401)]
)
async def test_fake_apple_client_accepts_only_dev_token(
    dev_client, identity_token, expected_status
):
    response = await post_identity_token(dev_client, identity_token)

    assert response.status_code == expected_status


@pytest.mark.parametrize("origin", ["http://localhost:5173", "http://127.0.0.1:4173"])
async def test_cors_allows_loopback_origin(dev_client, origin):
    response = await dev_client.get("/health", headers={"Origin": origin})

    assert response.headers["Access-Control-Allow-Origin"] == origin
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


async def test_cors_rejects_other_origin(dev_client):
    response = await dev_client.get("/health", headers={"Origin": "http://localhost.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_production_app_has_no_last_code_route(client):
    response = await client.get("/dev/last-code")

    assert response.status_code == 404
