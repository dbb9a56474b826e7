import hashlib

import pytest
from aiohttp import web

from app.auth.apple_client import HttpAppleClient
from app.config import AppleSettings
from app.errors import InvalidIdentityTokenError
from tests.support.api import (
    RAW_NONCE,
    SECRET_KEY,
    post_identity_token,
    send_concurrently,
    sign_in_with_apple,
)
from tests.support.apple_server import CLIENT_ID, SECOND_CLIENT_ID, get_signing_key


@pytest.mark.parametrize("client_id", [CLIENT_ID, SECOND_CLIENT_ID])
async def test_token_for_configured_client_id_is_accepted(client, apple, client_id):
    response = await post_identity_token(client, apple.create_identity_token(aud=client_id))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"iss": "https://issuer.example.com"}, id="wrong iss"),
        pytest.param({"iss": None}, id="missing iss"),
        pytest.param({"aud": "com.example.other"}, id="wrong aud"),
        pytest.param({"aud": "com.example.other", "azp": CLIENT_ID}, id="wrong aud, matching azp"),
        pytest.param({"aud": None}, id="missing aud"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="missing exp"),
        pytest.param({"sub": None}, id="missing sub"),
        pytest.param({"sub": ""}, id="empty sub"),
        pytest.param({"nonce": "0" * 64}, id="wrong nonce"),
        pytest.param({"nonce": RAW_NONCE}, id="unhashed nonce"),
        pytest.param({"nonce": ""}, id="empty nonce"),
        pytest.param({"nonce": None}, id="missing nonce"),
        pytest.param({"nonce_supported": False}, id="nonce unsupported"),
        pytest.param({"nonce_supported": False, "nonce": None}, id="nonce unsupported and missing"),
        pytest.param({"key": get_signing_key("unpublished")}, id="wrong signature"),
        pytest.param({"key_id": "unpublished"}, id="unknown kid"),
        pytest.param({"algorithm": "RS512"}, id="RS512"),
        pytest.param({"algorithm": "HS256", "key": SECRET_KEY}, id="HS256"),
        pytest.param({"algorithm": "none"}, id="unsigned"),
    ],
)
async def test_invalid_token_is_rejected(client, apple, overrides):
    response = await post_identity_token(client, apple.create_identity_token(**overrides))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")


@pytest.mark.parametrize(
    "identity_token",
    ["dev-apple-token", "a.b.c", "..", "e30.e30.e30", "W10.W10.W10", "MQ.MQ.MQ", "토큰\x00"],
)
async def test_malformed_token_is_rejected(client, identity_token):
    response = await post_identity_token(client, identity_token)

    assert response.status_code == 401


async def test_route_rejects_empty_raw_nonce(client, apple):
    response = await post_identity_token(client, apple.create_identity_token(nonce=None), nonce="")

    assert response.status_code == 422


async def test_apple_client_rejects_empty_raw_nonce(environment, apple):
    identity_token = apple.create_identity_token(nonce=hashlib.sha256(b"").hexdigest())

    with pytest.raises(InvalidIdentityTokenError):
        await HttpAppleClient(AppleSettings()).verify_identity_token(identity_token, "")


async def test_concurrent_sign_ins_fetch_keys_once(client, apple):
    await send_concurrently(5, lambda: sign_in_with_apple(client, apple))

    assert apple.key_request_count == 1


async def test_rotated_key_is_fetched_on_first_use(client, apple):
    await sign_in_with_apple(client, apple)
    apple.published_key_ids = ["key-2"]

    response = await post_identity_token(client, apple.create_identity_token(key_id="key-2"))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("variables", "expected_refetch_count"),
    [({}, 1), ({"APPLE_JWKS_REFETCH_INTERVAL_SECONDS": 0}, 2)],
    ids=["within interval", "after interval"],
)
async def test_unknown_key_ids_refetch_once_per_interval(
    create_client, apple, variables, expected_refetch_count
):
    client = await create_client(**variables)
    await sign_in_with_apple(client, apple)
    apple.key_request_count = 0

    await post_identity_token(client, apple.create_identity_token(key_id="key-2"))
    await post_identity_token(client, apple.create_identity_token(key_id="unpublished"))

    assert apple.key_request_count == expected_refetch_count


@pytest.mark.parametrize(("ttl_seconds", "expected_status"), [(3600, 200), (0, 401)])
async def test_withdrawn_key_is_trusted_until_cache_expires(
    create_client, apple, ttl_seconds, expected_status
):
    client = await create_client(APPLE_JWKS_TTL_SECONDS=ttl_seconds)
    await sign_in_with_apple(client, apple)
    apple.published_key_ids = ["key-2"]

    response = await post_identity_token(client, apple.create_identity_token(key_id="key-1"))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("status", "body"),
    [(500, ""), (200, "<html>"), (200, "{}"), (200, "[]"), (200, '{"keys": []}')],
)
async def test_unusable_key_response_returns_503_and_is_not_cached(client, apple, status, body):
    apple.next_response_by_path["/auth/keys"] = web.Response(status=status, text=body)

    failed_response = await post_identity_token(client, apple.create_identity_token())
    retry_response = await post_identity_token(client, apple.create_identity_token())

    assert (failed_response.status_code, retry_response.status_code) == (503, 200)
