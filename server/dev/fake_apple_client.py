"""An Apple client that accepts one fixed identity token and makes no network call."""

from app.auth.apple_identity import AppleIdentity
from app.errors import InvalidIdentityTokenError

DEV_IDENTITY_TOKEN = "dev-apple-token"
DEV_IDENTITY = AppleIdentity("dev-apple-subject", "apple-user@privaterelay.appleid.com")


class FakeAppleClient:
    async def verify_identity_token(self, identity_token: str, raw_nonce: str) -> AppleIdentity:
        if identity_token != DEV_IDENTITY_TOKEN:
            raise InvalidIdentityTokenError
        return DEV_IDENTITY

    async def revoke_tokens(self, authorization_code: str, subject: str) -> None:
        print(f"Apple token revocation requested for {subject}", flush=True)
