import datetime

from django.utils import timezone
from rest_framework import serializers

from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.social.models import MAX_PROMPT_LENGTH, Prompt
from ringwear.social.prompt_rotation import get_rotation_text
from ringwear.social.selectors.prompts import MAX_LOCAL_DATE_DISTANCE
from ringwear.social.serializers.prompts import PromptSummarySerializer

CALENDAR_DURATION = datetime.timedelta(days=365)


def get_last_calendar_date() -> datetime.date:
    return timezone.now().date() + CALENDAR_DURATION


class CalendarDateSerializer(PlainSerializer):
    date = serializers.DateField()

    def validate_date(self, date: datetime.date) -> datetime.date:
        first_date = timezone.now().date() - MAX_LOCAL_DATE_DISTANCE
        last_date = get_last_calendar_date()
        if not first_date <= date <= last_date:
            raise serializers.ValidationError(f"Must be from {first_date} to {last_date}.")
        return date


class PromptTextSerializer(PlainSerializer):
    text = serializers.CharField(max_length=MAX_PROMPT_LENGTH)


class CalendarPromptSerializer(PromptSummarySerializer):
    is_custom = serializers.BooleanField(help_text="Whether a moderator set text.")
    rotation_text = serializers.SerializerMethodField()
    answer_count = serializers.IntegerField()

    def get_rotation_text(self, prompt: Prompt) -> str:
        return get_rotation_text(prompt.date)


class CalendarPromptPageSerializer(PageSerializer):
    results = CalendarPromptSerializer(many=True)
