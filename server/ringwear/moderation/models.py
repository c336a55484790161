import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.media.models import Media

MAX_REASON_LENGTH = 500


class ReportTargetType(models.TextChoices):
    POST = "post"
    COMMENT = "comment"
    LISTING = "listing"
    USER = "user"
    MESSAGE = "message"


class ReportCategory(models.TextChoices):
    SPAM = "spam"
    ABUSE = "abuse"
    INAPPROPRIATE = "inappropriate"
    FRAUD = "fraud"
    OTHER = "other"


class ReportState(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ReportDecision(models.TextChoices):
    DISMISS = "dismiss"
    REMOVE = "remove"
    SUSPEND = "suspend"


class ReportCase(models.Model):
    """Groups the open reports of one target. A moderator's decision deletes the row.

    title, text and photos copy the target at its latest report, so that its author cannot edit or
    delete the evidence.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    target_type = models.CharField(max_length=10, choices=ReportTargetType)
    target_id = models.UUIDField()
    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    title = models.TextField(default="")
    text = models.TextField(default="")
    photos = models.ManyToManyField(Media, related_name="+")
    # True once the reports have hidden the target, which only happens to a post.
    is_hidden = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="report_case_unique", fields=["target_type", "target_id"]),
        ]
        indexes = [models.Index(name="report_case_queue", fields=["created_at", "id"])]

    @property
    def subject(self) -> str:
        """What a notification to the author quotes."""
        if self.target_type == ReportTargetType.LISTING:
            return self.title
        return self.text or self.title


class Report(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    reporter = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    target_type = models.CharField(max_length=10, choices=ReportTargetType)
    target_id = models.UUIDField()
    category = models.CharField(max_length=20, choices=ReportCategory)
    reason = models.CharField(max_length=MAX_REASON_LENGTH, default="")
    state = models.CharField(max_length=10, choices=ReportState, default=ReportState.OPEN)
    case = models.ForeignKey(ReportCase, models.CASCADE, null=True, related_name="reports")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="report_unique", fields=["reporter", "target_type", "target_id"]
            ),
            models.CheckConstraint(
                name="only_open_report_has_case",
                condition=Q(state=ReportState.OPEN, case__isnull=False)
                | Q(~Q(state=ReportState.OPEN), case__isnull=True),
            ),
        ]


class ModerationActionKind(models.TextChoices):
    REPORTS_DISMISSED = "reports_dismissed"
    CONTENT_REMOVED = "content_removed"
    USER_SUSPENDED = "user_suspended"
    SUSPENSION_LIFTED = "suspension_lifted"
    PROMPT_SET = "prompt_set"
    PROMPT_CLEARED = "prompt_cleared"
    ROOM_CREATED = "room_created"
    DISPUTE_REFUNDED = "dispute_refunded"
    DISPUTE_COMPLETED = "dispute_completed"
    PAYOUT_RECORDED = "payout_recorded"
    ROLE_GRANTED = "role_granted"
    ROLE_REVOKED = "role_revoked"


class ModerationAction(models.Model):
    """An entry of the action log. It outlives the accounts that it refers to."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Null for a management command, and after the moderator's account is deleted.
    moderator = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    kind = models.CharField(max_length=30, choices=ModerationActionKind)
    # The user whom the action affects.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    target_type = models.CharField(max_length=10, choices=ReportTargetType, default="")
    target_id = models.UUIDField(null=True)
    summary = models.TextField(default="")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="moderation_action_log", fields=["created_at", "id"])]
