from typing import Any

from rest_framework import serializers

from ringwear.catalog.barcodes import normalize_barcode
from ringwear.catalog.models import Release
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.pagination import PageSerializer
from ringwear.common.return_urls import ReturnUrlField
from ringwear.common.serializers import PlainSerializer


class CatalogSearchQuerySerializer(PlainSerializer):
    q = serializers.CharField(max_length=200, required=False, help_text="Give q or barcode.")
    barcode = serializers.CharField(max_length=40, required=False)
    cursor = serializers.RegexField(r"^[1-9][0-9]{0,2}$", required=False)

    def validate_barcode(self, text: str) -> str:
        barcode = normalize_barcode(text)
        if barcode is None:
            raise serializers.ValidationError("Requires 8, 12, 13 or 14 digits.")
        return barcode

    def validate(self, query: dict[str, Any]) -> dict[str, Any]:
        if ("q" in query) == ("barcode" in query):
            raise serializers.ValidationError({"q": "Requires exactly one of q and barcode."})
        return query


class ReleaseSummarySerializer(PlainSerializer):
    release_id = serializers.IntegerField(source="id")
    master_id = serializers.IntegerField(allow_null=True)
    artist = serializers.CharField()
    title = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    catno = serializers.CharField()
    year = serializers.IntegerField(allow_null=True)
    country = serializers.CharField()
    format = serializers.CharField()
    variant = serializers.CharField()
    genres = serializers.ListField(child=serializers.ChoiceField(GENRE_CHOICES))
    cover_url = serializers.CharField(help_text="Empty when the release has no image.")
    thumbnail_url = serializers.CharField()
    discogs_url = serializers.SerializerMethodField()

    def get_discogs_url(self, release: Release) -> str:
        return f"https://www.discogs.com/release/{release.id}"


class ReleasePageSerializer(PageSerializer):
    results = ReleaseSummarySerializer(many=True)


class TrackSerializer(PlainSerializer):
    position = serializers.CharField()
    title = serializers.CharField()
    duration = serializers.CharField()
    is_heading = serializers.BooleanField()


class ReleaseIdentifierSerializer(PlainSerializer):
    type = serializers.CharField()
    value = serializers.CharField()
    description = serializers.CharField()


class ReleaseSerializer(ReleaseSummarySerializer):
    details_fetched_at = serializers.DateTimeField(
        allow_null=True, help_text="Null while Discogs has not given tracklist and identifiers."
    )
    tracklist = TrackSerializer(many=True)
    identifiers = ReleaseIdentifierSerializer(many=True)
    barcodes = serializers.ListField(child=serializers.CharField())


class LinkStartSerializer(PlainSerializer):
    return_url = ReturnUrlField()


class LinkConsentSerializer(PlainSerializer):
    authorize_url = serializers.CharField()


class LinkCompletionSerializer(PlainSerializer):
    attempt_id = serializers.UUIDField()
    verifier = serializers.CharField(max_length=200)


class CatalogLinkSerializer(PlainSerializer):
    username = serializers.CharField()
