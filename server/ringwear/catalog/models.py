import uuid

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models.functions import Coalesce

from ringwear.accounts.models import User
from ringwear.common.search import SearchText, build_search_index

MAX_RELEASE_ID = 2**31 - 1
MIN_YEAR = 1880
MAX_YEAR = 2100
RELEASE_SEARCH_TEXT = SearchText("artist", "title", "label", "catno")


class Pressing(models.Model):
    """The fields that describe a pressing. A record starts with a copy of its release's."""

    artist = models.CharField(max_length=500, default="")
    title = models.CharField(max_length=500, default="")
    label = models.CharField(max_length=500, default="")
    catno = models.CharField(max_length=500, default="")
    year = models.PositiveSmallIntegerField(null=True)
    country = models.CharField(max_length=100, default="")
    # Such as `2xLP, Album, Reissue`.
    format = models.CharField(max_length=500, default="")
    # Such as `Red Translucent`.
    variant = models.CharField(max_length=500, default="")
    genres = ArrayField(models.CharField(max_length=40), default=list)

    class Meta:
        abstract = True


PRESSING_FIELD_NAMES = [field.name for field in Pressing._meta.fields]


# Equal for all pressings of an album. Negation keeps release ids apart from master ids.
ALBUM_KEY = Coalesce("master_id", -models.F("id"))


class Release(Pressing):
    """A pressing in the Discogs catalog, shared by all of its owners."""

    id = models.IntegerField(primary_key=True)
    master_id = models.IntegerField(null=True)
    cover_url = models.TextField(default="")
    thumbnail_url = models.TextField(default="")
    # The fields below come only from the release's own Discogs resource.
    details_fetched_at = models.DateTimeField(null=True)
    # Digits only, with UPC-A codes in their 13-digit EAN form.
    barcodes = ArrayField(models.CharField(max_length=14), default=list)
    # [{position, title, duration, is_heading}]
    tracklist = models.JSONField(default=list)
    # [{type, value, description}]
    identifiers = models.JSONField(default=list)

    class Meta:
        indexes = [
            models.Index(ALBUM_KEY, name="release_by_album"),
            build_search_index("release_search", RELEASE_SEARCH_TEXT),
            models.Index(name="release_by_artist", fields=["artist"]),
            GinIndex(name="release_by_genre", fields=["genres"]),
        ]


class CoverChange(models.Model):
    """A change of a release's cover or master that its owners' phones have not been sent yet."""

    release = models.ForeignKey(Release, models.CASCADE, related_name="+")


class CatalogLink(models.Model):
    """A user's authorization to read their Discogs collection."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    username = models.CharField(max_length=200)
    encrypted_token = models.TextField()
    # Set when Discogs answers 401 to the token.
    needs_reconnect = models.BooleanField(default=False)


class LinkAttempt(models.Model):
    """A user's latest OAuth request token, from the start of linking until its completion."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.OneToOneField(User, models.CASCADE, related_name="+")
    encrypted_token = models.TextField()
    return_url = models.TextField()
    expires_at = models.DateTimeField()
