from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer


class PromptSummarySerializer(PlainSerializer):
    id = serializers.UUIDField()
    date = serializers.DateField()
    text = serializers.CharField()


class PromptSerializer(PromptSummarySerializer):
    answer_count = serializers.IntegerField(help_text="The answers that the caller may see.")


class DailyPromptQuerySerializer(PlainSerializer):
    date = serializers.DateField(help_text="The phone's calendar day.")
