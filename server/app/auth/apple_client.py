"""Sign in with Apple: identity token verification and token revocation."""

import asyncio
import hashlib
import logging
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import Protocol

import jwt
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AsyncOAuth2Client, OAuthError
from authlib.oidc.core import IDToken

from app.auth.apple_identity import AppleIdentity, get_verified_email
from app.auth.apple_openid import MALFORMED_JOSE_ERRORS, AppleOpenIdApp
from app.config import AppleSettings
from app.errors import InvalidIdentityTokenError, ServiceUnavailableError

CLOCK_SKEW_SECONDS = 30
CLIENT_SECRET_TTL = timedelta(minutes=5)
CLIENT_AUTH_METHOD = "client_secret_post"

logger = logging.getLogger(__name__)


class AppleClient(Protocol):
    async def verify_identity_token(self, identity_token: str, raw_nonce: str) -> AppleIdentity:
        """Return the identity, or raise InvalidIdentityTokenError or ServiceUnavailableError."""

    async def revoke_tokens(self, authorization_code: str, subject: str) -> None:
        """Revoke the tokens of `subject`. A failure is logged, never raised."""


class SubjectMismatchError(Exception):
    """The authorization code belongs to a different Apple user than the account."""


class HttpAppleClient:
    def __init__(self, settings: AppleSettings) -> None:
        self._settings = settings
        self._openid_app = AppleOpenIdApp(settings)

    async def verify_identity_token(self, identity_token: str, raw_nonce: str) -> AppleIdentity:
        if not raw_nonce:
            raise InvalidIdentityTokenError
        nonce_digest = hashlib.sha256(raw_nonce.encode()).hexdigest()
        try:
            async with asyncio.timeout(self._settings.timeout_seconds):
                return await self._parse_identity_token(identity_token, nonce_digest)
        except TimeoutError as error:
            raise ServiceUnavailableError("Apple") from error

    async def revoke_tokens(self, authorization_code: str, subject: str) -> None:
        try:
            async with asyncio.timeout(self._settings.timeout_seconds):
                await self._revoke_with_matching_client(authorization_code, subject)
        except Exception as error:
            # The account is already deleted. The error's message can quote a token.
            logger.error("Apple token revocation failed (%s)", type(error).__name__)

    async def _parse_identity_token(
        self, identity_token: str, nonce_digest: str | None
    ) -> AppleIdentity:
        try:
            claims = await self._openid_app.parse_id_token(
                {"id_token": identity_token},
                nonce=nonce_digest,
                claims_options={
                    "iss": {"essential": True, "value": self._settings.issuer},
                    "aud": {"essential": True, "values": list(self._settings.client_ids)},
                    "sub": {"essential": True},
                },
                claims_cls=IDToken,
                leeway=CLOCK_SKEW_SECONDS,
            )
        except (AuthlibBaseError, *MALFORMED_JOSE_ERRORS) as error:
            raise InvalidIdentityTokenError from error
        if claims is None or claims.get("nonce_supported") in (False, "false"):
            raise InvalidIdentityTokenError
        return AppleIdentity(claims["sub"], get_verified_email(claims))

    async def _revoke_with_matching_client(self, authorization_code: str, subject: str) -> None:
        """Apple accepts a code only from its client: the bundle ID or Android's Services ID."""
        *earlier_client_ids, last_client_id = self._settings.client_ids
        for client_id in earlier_client_ids:
            with suppress(OAuthError):
                return await self._exchange_and_revoke(client_id, authorization_code, subject)
        return await self._exchange_and_revoke(last_client_id, authorization_code, subject)

    async def _exchange_and_revoke(
        self, client_id: str, authorization_code: str, subject: str
    ) -> None:
        async with AsyncOAuth2Client(
            client_id,
            self._create_client_secret(client_id),
            token_endpoint_auth_method=CLIENT_AUTH_METHOD,
            revocation_endpoint_auth_method=CLIENT_AUTH_METHOD,
            timeout=self._settings.timeout_seconds,
        ) as client:
            tokens = await client.fetch_token(
                self._settings.token_url, grant_type="authorization_code", code=authorization_code
            )
            identity = await self._parse_identity_token(tokens["id_token"], nonce_digest=None)
            if identity.subject != subject:
                raise SubjectMismatchError
            response = await client.revoke_token(
                self._settings.revocation_url,
                tokens["refresh_token"],
                token_type_hint="refresh_token",  # noqa: S106
            )
            response.raise_for_status()

    def _create_client_secret(self, client_id: str) -> str:
        issued_at = datetime.now(UTC)
        claims = {
            "iss": self._settings.team_id,
            "sub": client_id,
            "aud": self._settings.issuer,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_TTL,
        }
        key = jwt.Key.load(self._settings.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, key, headers={"kid": self._settings.key_id})
