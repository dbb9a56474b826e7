"""A loopback mock of Apple's key, token and revocation endpoints."""

import hashlib
import time
from contextlib import asynccontextmanager
from functools import cache

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

from tests.support.api import EMAIL, RAW_NONCE

ISSUER = "https://appleid.apple.com"
CLIENT_ID = "com.example.tillday"
SECOND_CLIENT_ID = "com.example.tillday.web"
SUBJECT = "apple-subject"
AUTHORIZATION_CODE = "valid-authorization-code"
REFRESH_TOKEN = "apple-refresh-token"
CLIENT_SECRET_KEY = ec.generate_private_key(ec.SECP256R1())


@cache
def get_signing_key(key_id):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_jwk(key_id):
    return RSAAlgorithm.to_jwk(get_signing_key(key_id).public_key(), as_dict=True) | {"kid": key_id}


class AppleServer:
    def __init__(self):
        self.port = None
        self.published_key_ids = ["key-1"]
        self.key_request_count = 0
        self.code_client_id = CLIENT_ID
        self.token_requests = []
        self.revocation_requests = []
        self.next_response_by_path = {}

    def get_variables(self):
        private_key = CLIENT_SECRET_KEY.private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        )
        return {
            "APPLE_CLIENT_IDS": f"{CLIENT_ID}, {SECOND_CLIENT_ID}",
            "APPLE_TEAM_ID": "TEAM123456",
            "APPLE_KEY_ID": "KEY1234567",
            "APPLE_PRIVATE_KEY": private_key.decode(),
            "APPLE_JWKS_URL": f"http://127.0.0.1:{self.port}/auth/keys",
            "APPLE_TOKEN_URL": f"http://127.0.0.1:{self.port}/auth/token",
            "APPLE_REVOCATION_URL": f"http://127.0.0.1:{self.port}/auth/revoke",
        }

    def create_identity_token(self, key_id="key-1", key=None, algorithm="RS256", **overrides):
        """Sign valid claims merged with `overrides`; an override of None omits the claim."""
        claims = {
            "iss": ISSUER,
            "aud": CLIENT_ID,
            "sub": SUBJECT,
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
            "nonce": hashlib.sha256(RAW_NONCE.encode()).hexdigest(),
            "nonce_supported": True,
            "email": EMAIL,
            "email_verified": True,
            **overrides,
        }
        key_material = key or get_signing_key(key_id)
        return jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            None if algorithm == "none" else jwt.Key.load(key_material, algorithm),
            algorithm,
            headers={"kid": key_id},
        )

    @web.middleware
    async def override_response(self, request, handler):
        if request.path in self.next_response_by_path:
            return self.next_response_by_path.pop(request.path)
        return await handler(request)

    async def handle_keys(self, request):
        self.key_request_count += 1
        return web.json_response({"keys": [build_jwk(key_id) for key_id in self.published_key_ids]})

    async def handle_token(self, request):
        form = dict(await request.post())
        self.token_requests.append(form)
        if (form["code"], form["client_id"]) != (AUTHORIZATION_CODE, self.code_client_id):
            return web.json_response({"error": "invalid_grant"}, status=400)
        return web.json_response(
            {
                "access_token": "apple-access-token",
                "token_type": "Bearer",
                "expires_in": 3600,
                "refresh_token": REFRESH_TOKEN,
                "id_token": self.create_identity_token(nonce=None),
            }
        )

    async def handle_revocation(self, request):
        self.revocation_requests.append(dict(await request.post()))
        return web.Response()


@asynccontextmanager
async def run_apple_server():
    apple = AppleServer()
    application = web.Application(middlewares=[apple.override_response])
    application.router.add_get("/auth/keys", apple.handle_keys)
    application.router.add_post("/auth/token", apple.handle_token)
    application.router.add_post("/auth/revoke", apple.handle_revocation)
    async with TestServer(application, host="127.0.0.1") as server:
        apple.port = server.port
        yield apple
