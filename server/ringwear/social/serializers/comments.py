from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.social.models import MAX_COMMENT_LENGTH


class CommentCreateSerializer(PlainSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH)


class CommentSerializer(CommentCreateSerializer):
    post_id = serializers.UUIDField()
    author = UserSummarySerializer()
    created_at = serializers.DateTimeField()


class CommentPageSerializer(PageSerializer):
    results = CommentSerializer(many=True)
