"""Calls to the API under test."""

import asyncio
from collections import Counter

EMAIL = "user@example.com"
OTHER_EMAIL = "other@example.com"
RAW_NONCE = "raw-nonce"
SECRET_KEY = "test-secret-key-" * 4


async def post_code_request(client, email=EMAIL, headers=None):
    return await client.post("/auth/email/request", json={"email": email}, headers=headers)


async def request_code(client, mailbox, email=EMAIL):
    response = await post_code_request(client, email)
    response.raise_for_status()
    return mailbox.get_last_code()


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/email/verify", json={"email": email, "code": code})


async def sign_in_with_email(client, mailbox, email=EMAIL):
    response = await verify_code(client, await request_code(client, mailbox, email), email)
    return response.raise_for_status().json()


async def post_identity_token(client, identity_token, nonce=RAW_NONCE):
    return await client.post("/auth/apple", json={"identityToken": identity_token, "nonce": nonce})


async def sign_in_with_apple(client, apple, **claims):
    response = await post_identity_token(client, apple.create_identity_token(**claims))
    return response.raise_for_status().json()


async def delete_account(client, session_token, authorization_code=None):
    headers = {"Authorization": f"Bearer {session_token}"}
    if authorization_code is not None:
        headers["Apple-Authorization-Code"] = authorization_code
    return await client.delete("/account", headers=headers)


async def send_concurrently(request_count, send_request):
    return await asyncio.gather(*(send_request() for _ in range(request_count)))


async def submit_wrong_codes(client, valid_code, attempt_count):
    wrong_code = "000001" if valid_code == "000000" else "000000"
    return await send_concurrently(attempt_count, lambda: verify_code(client, wrong_code))


def count_statuses(responses):
    return Counter(response.status_code for response in responses)
