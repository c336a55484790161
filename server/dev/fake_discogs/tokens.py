"""OAuth tokens. An access token encodes its account, so a link survives a restart of the fake."""

import hashlib
import secrets
import time
from dataclasses import dataclass, field
from typing import NamedTuple

REQUEST_TOKEN_LIFETIME_SECONDS = 15 * 60


class AccessToken(NamedTuple):
    token: str
    secret: str


@dataclass
class RequestToken:
    callback_url: str
    token: str = field(default_factory=lambda: secrets.token_hex(20))
    verifier: str = field(default_factory=lambda: secrets.token_hex(5))
    created_at: float = field(default_factory=lambda: time.time())
    # Set when the user authorizes on the consent page.
    username: str | None = None

    def is_expired(self) -> bool:
        return time.time() - self.created_at > REQUEST_TOKEN_LIFETIME_SECONDS


def derive_token_secret(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()[:40]


def build_access_token(username: str, generation: int) -> AccessToken:
    """Return username's token. Revocation increments generation, which invalidates older tokens."""
    token = f"{username}.{generation}"
    return AccessToken(token, derive_token_secret(token))


def parse_access_token(token: str) -> tuple[str, int]:
    """Return the username and generation of token; the generation is -1 if token is malformed."""
    username, _, generation = token.rpartition(".")
    return username, int(generation) if generation.isdecimal() else -1
