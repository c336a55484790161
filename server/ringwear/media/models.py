import secrets

from django.conf import settings
from django.db import models


def generate_media_key() -> str:
    return secrets.token_hex(16)


class Media(models.Model):
    """An uploaded photo. Its files are stored and served under the unguessable `key`."""

    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    key = models.CharField(max_length=32, unique=True, default=generate_media_key)
    created_at = models.DateTimeField(auto_now_add=True)
