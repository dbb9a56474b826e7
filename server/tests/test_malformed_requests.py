import pytest

from tests.support.api import (
    post_code_request,
    verify_code,
)

JSON_HEADERS = {"Content-Type": "application/json"}
VALID_BODY = b'{"email": "user@example.com"}'


async def stream_body(body):
    yield body


@pytest.mark.parametrize(
    "email",
    [
        "",
        "user",
        "user@example",
        "user\x00@example.com",
        "us\ner@example.com",
        "user@example.com\r\nBcc: other@example.com",
        "user@example.com, other@example.com",
        "User <user@example.com>",
        "=?utf-8?q?other=40example.org?=@example.com",
        "사용자@example.com",
        pytest.param("a" * 250 + "@example.com", id="too long"),
        None,
    ],
)
async def test_invalid_address_is_rejected(client, mailbox, email):
    response = await post_code_request(client, email)

    assert (response.status_code, mailbox.messages) == (422, [])


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "12345\x00", "٠١٢٣٤٥", 123456])
async def test_malformed_code_is_rejected(client, code):
    response = await verify_code(client, code)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/email/request", b""),
        ("/auth/email/request", b"{"),
        ("/auth/email/request", b"[]"),
        ("/auth/email/request", b"\x00\x00\x00"),
        ("/auth/email/request", b'{"email": "\xff"}'),
        ("/auth/email/request", rb'{"email": "\ud800@example.com"}'),
        ("/auth/email/verify", rb'{"email": "user@example.com", "code": NaN}'),
        ("/auth/apple", rb'{"identityToken": "a.b.c", "nonce": "\ud800"}'),
        pytest.param("/auth/apple", b"[" * 10_000, id="deep nesting"),
    ],
)
async def test_malformed_body_is_rejected(client, path, body):
    response = await client.post(path, content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_body_of_16_kb_is_accepted(client):
    body = VALID_BODY.ljust(16_384)

    response = await client.post("/auth/email/request", content=body, headers=JSON_HEADERS)

    assert response.status_code == 202


@pytest.mark.parametrize("encode_body", [bytes, stream_body], ids=["content-length", "chunked"])
async def test_body_over_16_kb_is_rejected(client, encode_body):
    body = encode_body(VALID_BODY.ljust(16_385))

    response = await client.post("/auth/email/request", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.text) == (413, "Content Too Large")
