from datetime import date, timedelta

from django.core.validators import MinValueValidator
from rest_framework import serializers

from ringwear.collection.utc_offsets import MAX_UTC_OFFSET, MIN_UTC_OFFSET
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer

# An earlier date comes from a phone whose clock has been reset.
MIN_LOCAL_DATE = date(2020, 1, 1)


class SpinFieldsSerializer(PlainSerializer):
    id = serializers.UUIDField()
    record_id = serializers.UUIDField()
    played_at = serializers.DateTimeField()
    local_date = serializers.DateField(
        validators=[MinValueValidator(MIN_LOCAL_DATE)],
        help_text="The phone's calendar day at played_at.",
    )


class SpinCreateSerializer(SpinFieldsSerializer):
    utc_offset_minutes = serializers.IntegerField(
        required=False,
        min_value=MIN_UTC_OFFSET // timedelta(minutes=1),
        max_value=MAX_UTC_OFFSET // timedelta(minutes=1),
        help_text="The phone's current offset, positive east of UTC. It sets when a streak ends.",
    )


class SpinSerializer(SpinFieldsSerializer):
    deleted = serializers.BooleanField()


class SpinPageSerializer(PageSerializer):
    results = SpinSerializer(many=True)
