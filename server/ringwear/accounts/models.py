import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from ringwear.common.search import SearchText, build_search_index

HANDLE_PATTERN = r"^[a-z0-9_]{3,20}$"
USER_SEARCH_TEXT = SearchText("handle")


class Role(models.TextChoices):
    USER = "user"
    MODERATOR = "moderator"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    handle = models.CharField(max_length=20, unique=True, null=True, blank=True)
    avatar = models.ForeignKey("media.Media", models.SET_NULL, null=True, related_name="+")
    bio = models.CharField(max_length=300, default="")
    genres = ArrayField(models.CharField(max_length=40), default=list)
    role = models.CharField(max_length=20, choices=Role, default=Role.USER)
    collection_public = models.BooleanField(default=False)
    setup_completed = models.BooleanField(default=False)
    # A suspended user keeps their own collection and open orders, and is hidden from others.
    suspended_at = models.DateTimeField(null=True)
    # The mean and number of the ratings received in the market.
    seller_rating = models.FloatField(null=True)
    rating_count = models.PositiveIntegerField(default=0)
    # Updated at sign-in and at each token refresh.
    last_active_at = models.DateTimeField(default=timezone.now, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    # Users sign in with e-mailed codes.
    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            models.Index(
                name="user_suspended", fields=["id"], condition=models.Q(suspended_at__isnull=False)
            ),
            build_search_index("user_search", USER_SEARCH_TEXT),
        ]
        constraints = [
            models.CheckConstraint(
                name="email_lowercase", condition=models.Q(email=Lower("email"))
            ),
            models.CheckConstraint(
                name="handle_format", condition=models.Q(handle__regex=HANDLE_PATTERN)
            ),
        ]


class Session(models.Model):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    # Counts rotations. A refresh token carries the generation at which it was issued.
    generation = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(auto_now=True)


class SignInCode(models.Model):
    """The latest code sent to an address, which need not belong to a user yet."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)


class Block(models.Model):
    """Hides blocker and blocked from each other."""

    blocker = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="block_unique", fields=["blocker", "blocked"]),
            models.CheckConstraint(
                name="block_not_self", condition=~models.Q(blocker=models.F("blocked"))
            ),
        ]
