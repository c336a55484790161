from typing import Any

from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageQuerySerializer, PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.media.serializers import MediaSerializer
from ringwear.social.models import MAX_POST_LENGTH
from ringwear.social.serializers.prompts import PromptSummarySerializer


class PostRecordSerializer(PlainSerializer):
    """The public fields of a linked record, as they were when the post was made."""

    release_id = serializers.IntegerField(allow_null=True)
    artist = serializers.CharField()
    title = serializers.CharField()
    year = serializers.IntegerField(allow_null=True)
    variant = serializers.CharField()
    cover_url = serializers.CharField(allow_null=True)
    thumbnail_url = serializers.CharField(allow_null=True)


class PostLikeSerializer(PlainSerializer):
    is_liked = serializers.BooleanField(help_text="Whether the caller likes the post.")
    like_count = serializers.IntegerField()


class PostSerializer(PostLikeSerializer):
    id = serializers.UUIDField()
    author = UserSummarySerializer()
    text = serializers.CharField()
    photo = MediaSerializer(allow_null=True)
    record = PostRecordSerializer(allow_null=True)
    is_now_playing = serializers.BooleanField()
    prompt = PromptSummarySerializer(allow_null=True)
    comment_count = serializers.IntegerField(help_text="The comments that the caller may see.")
    hidden = serializers.BooleanField(help_text="Under review, and visible only to its author.")
    created_at = serializers.DateTimeField()


class PostPageSerializer(PageSerializer):
    results = PostSerializer(many=True)


class PostQuerySerializer(PageQuerySerializer):
    author = serializers.CharField(required=False, max_length=20, help_text="A handle.")
    prompt_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "author" in attrs and "prompt_id" in attrs:
            raise serializers.ValidationError({"prompt_id": ["Cannot be combined with author."]})
        return attrs


class PostCreateSerializer(PlainSerializer):
    """Requires id, and at least one of text, photo_id and record_id."""

    id = serializers.UUIDField()
    text = serializers.CharField(required=False, allow_blank=True, max_length=MAX_POST_LENGTH)
    photo_id = serializers.UUIDField(required=False, allow_null=True)
    record_id = serializers.UUIDField(required=False, allow_null=True)
    prompt_id = serializers.UUIDField(required=False, allow_null=True)
    is_now_playing = serializers.BooleanField(
        required=False, help_text="Requires record_id. It logs no spin; POST /spins does."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not any(attrs.get(name) for name in ("text", "photo_id", "record_id")):
            raise serializers.ValidationError({"text": ["Required without photo_id or record_id."]})
        if attrs.get("is_now_playing") and not attrs.get("record_id"):
            raise serializers.ValidationError({"record_id": ["Required with is_now_playing."]})
        return attrs
