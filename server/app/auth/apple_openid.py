"""Authlib's OpenID Connect client, configured for Apple's identity tokens."""

import asyncio
import time

import httpx2
from authlib.integrations.starlette_client import StarletteIntegration, StarletteOAuth2App
from joserfc.errors import JoseError
from joserfc.jwk import KeySet, KeySetSerialization

from app.config import AppleSettings
from app.errors import ServiceUnavailableError

MALFORMED_JOSE_ERRORS = (JoseError, KeyError, TypeError, ValueError)


class AppleOpenIdApp(StarletteOAuth2App):
    """Adds expiry to the JWKS cache, in which Authlib would keep a withdrawn key indefinitely."""

    def __init__(self, settings: AppleSettings) -> None:
        super().__init__(
            StarletteIntegration("apple"),
            jwks_uri=settings.jwks_url,
            id_token_signing_alg_values_supported=["RS256"],
            client_kwargs={"timeout": settings.timeout_seconds},
        )
        self.jwks_refresh_interval = settings.jwks_refetch_interval_seconds
        self._jwks_ttl_seconds = settings.jwks_ttl_seconds
        self._jwks: KeySetSerialization = {"keys": []}
        self._jwks_expires_at = time.monotonic()
        self._jwks_lock = asyncio.Lock()

    async def fetch_jwk_set(self, force: bool = False) -> KeySetSerialization:
        if force or self._is_jwks_expired():
            async with self._jwks_lock:
                # A concurrent request may have refreshed the cache while this one waited.
                if force or self._is_jwks_expired():
                    await self._refresh_jwks()
        return self._jwks

    def _is_jwks_expired(self) -> bool:
        return time.monotonic() >= self._jwks_expires_at

    async def _refresh_jwks(self) -> None:
        try:
            jwks = await super().fetch_jwk_set(force=True)
            # Parsing keeps a malformed response out of the cache.
            KeySet.import_key_set(jwks)
        except (httpx2.HTTPError, *MALFORMED_JOSE_ERRORS) as error:
            raise ServiceUnavailableError("Apple") from error
        self._jwks = jwks
        self._jwks_expires_at = time.monotonic() + self._jwks_ttl_seconds
