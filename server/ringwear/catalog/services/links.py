"""Links a user to a Discogs account with OAuth 1.0a.

The browser that Discogs redirects carries no session, so the callback only hands the verifier to
the app. The app then completes the link as the signed-in user who started the attempt.
"""

import json
import uuid
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.catalog.discogs import client
from ringwear.catalog.discogs.client import DiscogsAccount
from ringwear.catalog.discogs.errors import (
    DiscogsRefusedError,
    DiscogsUnavailableError,
    TokenRevokedError,
)
from ringwear.catalog.discogs.transport import OAuthToken
from ringwear.catalog.errors import LinkExpiredError, NotLinkedError
from ringwear.catalog.models import CatalogLink, LinkAttempt
from ringwear.common.rate_limits import enforce_rate_limit

ATTEMPT_LIFETIME = timedelta(minutes=15)
LINK_CALLS_PER_USER = "30/15 minutes"


def start_link(*, user_id: UUID, return_url: str) -> str:
    """Replace the user's attempt with a new one and return the URL of its consent page."""
    enforce_rate_limit(LINK_CALLS_PER_USER, action="link_catalog", subject=user_id)
    attempt_id = uuid.uuid4()
    callback_url = f"{settings.PUBLIC_URL}/catalog/link/callback/{attempt_id}"
    try:
        token = client.fetch_request_token(callback_url)
    except TokenRevokedError as error:
        raise DiscogsUnavailableError("Discogs refused DISCOGS_CONSUMER_KEY.") from error
    with transaction.atomic():
        # The lock on the user orders two simultaneous starts.
        User.objects.select_for_update(no_key=True).get(id=user_id)
        LinkAttempt.objects.filter(user_id=user_id).delete()
        LinkAttempt.objects.create(
            id=attempt_id,
            user_id=user_id,
            encrypted_token=encrypt_token(token),
            return_url=return_url,
            expires_at=timezone.now() + ATTEMPT_LIFETIME,
        )
    return f"{settings.DISCOGS_AUTHORIZE_URL}?{urlencode({'oauth_token': token.key})}"


def build_return_url(*, attempt_id: UUID, verifier: str) -> str | None:
    """Return the app's URL with the outcome, or None for an unknown attempt_id.

    An empty verifier means that the user declined.
    """
    attempt = LinkAttempt.objects.filter(id=attempt_id).first()
    if attempt is None:
        return None
    outcome = {"attempt_id": attempt_id, "verifier": verifier} if verifier else {"declined": "true"}
    separator = "&" if "?" in attempt.return_url else "?"
    return f"{attempt.return_url}{separator}{urlencode(outcome)}"


def complete_link(*, user_id: UUID, attempt_id: UUID, verifier: str) -> CatalogLink:
    """Exchange verifier for the user's token, which replaces any earlier link."""
    enforce_rate_limit(LINK_CALLS_PER_USER, action="link_catalog", subject=user_id)
    attempts = LinkAttempt.objects.filter(id=attempt_id, user_id=user_id)
    attempt = attempts.filter(expires_at__gt=timezone.now()).first()
    if attempt is None:
        raise LinkExpiredError
    try:
        token = client.fetch_access_token(decrypt_token(attempt.encrypted_token), verifier)
        username = client.fetch_username(token)
    except (DiscogsRefusedError, TokenRevokedError) as error:
        raise LinkExpiredError from error
    with transaction.atomic():
        attempts.delete()
        return save_link(user_id=user_id, account=DiscogsAccount(username, token))


def save_link(*, user_id: UUID, account: DiscogsAccount) -> CatalogLink:
    link, _ = CatalogLink.objects.update_or_create(
        user_id=user_id,
        defaults={
            "username": account.username,
            "encrypted_token": encrypt_token(account.token),
            "needs_reconnect": False,
        },
    )
    return link


def delete_link(user_id: UUID) -> None:
    """Forget the user's token. Discogs has no endpoint that revokes it."""
    CatalogLink.objects.filter(user_id=user_id).delete()


def get_link(user_id: UUID) -> CatalogLink:
    link = CatalogLink.objects.filter(user_id=user_id).first()
    if link is None:
        raise NotLinkedError
    return link


def decrypt_account(link: CatalogLink) -> DiscogsAccount:
    return DiscogsAccount(link.username, decrypt_token(link.encrypted_token))


def mark_link_revoked(link: CatalogLink) -> None:
    """Ask the user to reconnect, unless they have done so since link was read."""
    CatalogLink.objects.filter(user_id=link.user_id, encrypted_token=link.encrypted_token).update(
        needs_reconnect=True
    )


def encrypt_token(token: OAuthToken) -> str:
    plaintext = json.dumps([token.key, token.secret]).encode()
    return Fernet(settings.TOKEN_ENCRYPTION_KEY).encrypt(plaintext).decode()


def decrypt_token(encrypted_token: str) -> OAuthToken:
    """Raise TokenRevokedError if TOKEN_ENCRYPTION_KEY has changed since the encryption."""
    try:
        plaintext = Fernet(settings.TOKEN_ENCRYPTION_KEY).decrypt(encrypted_token)
    except InvalidToken as error:
        raise TokenRevokedError("TOKEN_ENCRYPTION_KEY does not decrypt the token.") from error
    return OAuthToken(*json.loads(plaintext))
