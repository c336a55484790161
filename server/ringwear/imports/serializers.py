from typing import Any

from rest_framework import serializers

from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.pagination import MAX_PAGE_SIZE, PageQuerySerializer, PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.imports.models import ImportSource, ImportState, PauseReason, SkipReason


class ImportStartSerializer(PlainSerializer):
    id = serializers.UUIDField()


class SkippedCountSerializer(PlainSerializer):
    reason = serializers.ChoiceField(SkipReason.choices)
    count = serializers.IntegerField()


class ImportWarningSerializer(PlainSerializer):
    """Rows that were usable although one of their cells was not."""

    cause = serializers.CharField()
    count = serializers.IntegerField()
    first_row_number = serializers.IntegerField(allow_null=True)


class ImportCoverSerializer(PlainSerializer):
    artist = serializers.CharField()
    title = serializers.CharField()
    thumbnail_url = serializers.CharField(allow_null=True)


class ImportJobSerializer(PlainSerializer):
    id = serializers.UUIDField()
    source = serializers.ChoiceField(ImportSource.choices)  # type: ignore[assignment]
    source_name = serializers.CharField(help_text="The Discogs username or the file's name.")
    state = serializers.ChoiceField(ImportState.choices)
    pause_reason = serializers.ChoiceField(PauseReason.choices, allow_null=True)
    is_waiting = serializers.BooleanField(help_text="Whether it waits for Discogs' rate limit.")
    total = serializers.IntegerField(allow_null=True, help_text="Null until the first page.")
    done = serializers.IntegerField()
    last_page = serializers.IntegerField()
    added_count = serializers.IntegerField()
    skipped_counts = SkippedCountSerializer(many=True)
    warnings = ImportWarningSerializer(many=True)
    covers = ImportCoverSerializer(many=True, help_text="Up to 15, in step with the progress.")
    created_at = serializers.DateTimeField()
    finished_at = serializers.DateTimeField(allow_null=True)


class ImportJobPageSerializer(PageSerializer):
    results = ImportJobSerializer(many=True)


class SkippedItemQuerySerializer(PageQuerySerializer):
    reason = serializers.ChoiceField(SkipReason.choices)


class SkippedItemSerializer(PlainSerializer):
    id = serializers.IntegerField()
    release_id = serializers.IntegerField(allow_null=True)
    artist = serializers.CharField()
    title = serializers.CharField()
    thumbnail_url = serializers.CharField(allow_null=True)
    year = serializers.IntegerField(source="record_fields.year", allow_null=True)
    format = serializers.CharField(source="record_fields.format", allow_null=True)
    media_grade = serializers.ChoiceField(
        MediaGrade.choices, source="record_fields.media_grade", allow_null=True
    )
    sleeve_grade = serializers.ChoiceField(
        SleeveGrade.choices, source="record_fields.sleeve_grade", allow_null=True
    )
    row_number = serializers.IntegerField(allow_null=True)
    cause = serializers.CharField(help_text="What is wrong with a file's row, or empty.")


class SkippedItemPageSerializer(PageSerializer):
    results = SkippedItemSerializer(many=True)


class SkippedItemSelectionSerializer(PlainSerializer):
    """Requires either item_ids or reason. Invalid rows cannot be added."""

    item_ids = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=2**63 - 1),
        max_length=MAX_PAGE_SIZE,
        required=False,
    )
    reason = serializers.ChoiceField(SkipReason.choices, required=False)

    def validate(self, selection: dict[str, Any]) -> dict[str, Any]:
        if len(selection) != 1:
            raise serializers.ValidationError({"reason": "Requires one of item_ids and reason."})
        return selection
