from typing import Any

from rest_framework import serializers

from ringwear.catalog.models import MAX_RELEASE_ID, MAX_YEAR, MIN_YEAR
from ringwear.collection.models import MAX_NOTES_LENGTH, MarketState, RecordSource
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import MoneyField, PlainSerializer
from ringwear.media.serializers import MediaSerializer

MAX_BULK_RECORD_COUNT = 20_000


class RecordFieldsSerializer(PlainSerializer):
    """The fields that an owner can edit."""

    release_id = serializers.IntegerField(min_value=1, max_value=MAX_RELEASE_ID, allow_null=True)
    artist = serializers.CharField(max_length=500)
    title = serializers.CharField(max_length=500)
    label = serializers.CharField(max_length=500, allow_blank=True)  # type: ignore[assignment]
    catno = serializers.CharField(max_length=500, allow_blank=True)
    year = serializers.IntegerField(min_value=MIN_YEAR, max_value=MAX_YEAR, allow_null=True)
    country = serializers.CharField(max_length=100, allow_blank=True)
    format = serializers.CharField(max_length=500, allow_blank=True)
    variant = serializers.CharField(max_length=500, allow_blank=True)
    genres = serializers.ListField(
        child=serializers.ChoiceField(GENRE_CHOICES), max_length=len(GENRE_CHOICES)
    )
    media_grade = serializers.ChoiceField(MediaGrade.choices, allow_null=True)
    sleeve_grade = serializers.ChoiceField(SleeveGrade.choices, allow_null=True)
    notes = serializers.CharField(max_length=MAX_NOTES_LENGTH, allow_blank=True)
    shelf_location = serializers.CharField(max_length=100, allow_blank=True)
    purchase_price = MoneyField(allow_null=True)


class SyncedRecordSerializer(RecordFieldsSerializer):
    """A record or its tombstone, as phones store it."""

    id = serializers.UUIDField()
    deleted = serializers.BooleanField()
    source = serializers.ChoiceField(RecordSource.choices)  # type: ignore[assignment]
    market_state = serializers.ChoiceField(MarketState.choices)
    created_at = serializers.DateTimeField()
    cover_url = serializers.CharField(allow_null=True)
    thumbnail_url = serializers.CharField(allow_null=True)
    master_id = serializers.IntegerField(allow_null=True)
    barcodes = serializers.ListField(
        child=serializers.CharField(),
        allow_null=True,
        help_text="Null without a release, and until the release's details have been fetched.",
    )
    photos = MediaSerializer(many=True)


class RecordSerializer(SyncedRecordSerializer):
    spin_count = serializers.IntegerField()


class RecordPageSerializer(PageSerializer):
    results = RecordSerializer(many=True)


class RecordUpdateSerializer(RecordFieldsSerializer):
    edited_at = serializers.DateTimeField()


class RecordCreateSerializer(RecordUpdateSerializer):
    """Requires id, and either release_id or both artist and title."""

    id = serializers.UUIDField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        for field_name, field in fields.items():
            field.required = field_name == "id"
        return fields

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        missing_names = {"artist", "title"} - fields.keys()
        if missing_names and fields.get("release_id") is None:
            raise serializers.ValidationError(
                dict.fromkeys(missing_names, "Required without release_id.")
            )
        return fields


class RecordIdsSerializer(PlainSerializer):
    record_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_BULK_RECORD_COUNT
    )


class RecordBulkUpdateSerializer(RecordIdsSerializer):
    """Requires record_ids."""

    edited_at = serializers.DateTimeField(required=False)
    media_grade = serializers.ChoiceField(MediaGrade.choices, allow_null=True, required=False)
    sleeve_grade = serializers.ChoiceField(SleeveGrade.choices, allow_null=True, required=False)
    shelf_location = serializers.CharField(max_length=100, allow_blank=True, required=False)
    keep_existing_grades = serializers.BooleanField(
        required=False, help_text="Set a grade only on the records that have none."
    )


class RecordBulkResultSerializer(PlainSerializer):
    rejected_record_ids = serializers.ListField(child=serializers.UUIDField())
    rejection_codes = serializers.ListField(
        child=serializers.CharField(),
        help_text="The error code of each element of rejected_record_ids, in the same order.",
    )


class RecordPhotoSerializer(PlainSerializer):
    media_id = serializers.UUIDField()
