import uuid

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.media.models import Media

MAX_POST_LENGTH = 1000
MAX_COMMENT_LENGTH = 500
MAX_PROMPT_LENGTH = 200


class Follow(models.Model):
    follower = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    followee = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="follow_unique", fields=["follower", "followee"]),
            models.CheckConstraint(name="follow_not_self", condition=~Q(follower=F("followee"))),
        ]
        indexes = [
            models.Index(name="follow_by_follower", fields=["follower", "created_at", "id"]),
            models.Index(name="follow_by_followee", fields=["followee", "created_at", "id"]),
        ]


class Prompt(models.Model):
    """The Daily Prompt of one calendar date."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    date = models.DateField(unique=True)
    text = models.CharField(max_length=MAX_PROMPT_LENGTH)
    # True when a moderator set text, false when it came from the rotation.
    is_custom = models.BooleanField(default=False)


class Post(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    author = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    text = models.CharField(max_length=MAX_POST_LENGTH, default="")
    photo = models.ForeignKey(Media, models.SET_NULL, null=True, related_name="+")
    # A copy of the linked record's public fields, in the shape of PostRecordSerializer.
    record = models.JSONField(null=True)
    is_now_playing = models.BooleanField(default=False)
    prompt = models.ForeignKey(Prompt, models.PROTECT, null=True, related_name="+", db_index=False)
    like_count = models.PositiveIntegerField(default=0)
    # A hidden post awaits a moderator's review. Only its author sees it.
    hidden = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="now_playing_has_record",
                condition=Q(is_now_playing=False) | Q(record__isnull=False),
            ),
        ]
        indexes = [
            models.Index(
                name="post_by_author", fields=["author", "created_at", "id"], include=["hidden"]
            ),
            models.Index(
                name="post_by_prompt",
                fields=["prompt", "created_at", "id"],
                include=["author", "hidden"],
                condition=Q(prompt__isnull=False),
            ),
        ]


class Like(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="likes", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(name="like_unique", fields=["post", "user"])]


class Comment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    post = models.ForeignKey(Post, models.CASCADE, related_name="comments", db_index=False)
    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    text = models.CharField(max_length=MAX_COMMENT_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                name="comment_by_post", fields=["post", "created_at", "id"], include=["author"]
            )
        ]
