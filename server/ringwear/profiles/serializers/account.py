from typing import Any

from rest_framework import serializers

from ringwear.accounts.models import HANDLE_PATTERN, Role
from ringwear.accounts.serializers import build_avatar_url
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.serializers import PlainSerializer

MIN_GENRE_COUNT = 3


class AccountSerializer(PlainSerializer):
    id = serializers.UUIDField(source="user.id")
    email = serializers.EmailField(source="user.email")
    handle = serializers.CharField(source="user.handle", allow_null=True)
    avatar_url = serializers.SerializerMethodField()
    bio = serializers.CharField(source="user.bio")
    genres = serializers.ListField(
        source="user.genres", child=serializers.ChoiceField(GENRE_CHOICES)
    )
    role = serializers.ChoiceField(Role.choices, source="user.role")
    collection_public = serializers.BooleanField(source="user.collection_public")
    setup_completed = serializers.BooleanField(source="user.setup_completed")
    suspended = serializers.BooleanField()
    created_at = serializers.DateTimeField(source="user.created_at")
    streak_days = serializers.IntegerField(help_text="0 after a whole day without a spin.")
    last_spin_date = serializers.DateField(allow_null=True)
    catalog_linked = serializers.BooleanField()
    catalog_username = serializers.CharField(allow_null=True)
    catalog_needs_reconnect = serializers.BooleanField()
    catalog_available = serializers.BooleanField(help_text="Whether search and linking work.")
    estimates_available = serializers.BooleanField(help_text="Whether Discogs prices are fetched.")
    currency = serializers.CharField()

    def get_avatar_url(self, account: dict[str, Any]) -> str | None:
        return build_avatar_url(account["user"])


class AccountUpdateSerializer(PlainSerializer):
    handle = serializers.RegexField(HANDLE_PATTERN)
    avatar_id = serializers.UUIDField(allow_null=True)
    bio = serializers.CharField(max_length=300, allow_blank=True)
    genres = serializers.ListField(
        child=serializers.ChoiceField(GENRE_CHOICES), max_length=len(GENRE_CHOICES)
    )
    collection_public = serializers.BooleanField()
    setup_completed = serializers.BooleanField()

    def validate_genres(self, genres: list[str]) -> list[str]:
        distinct_genres = list(dict.fromkeys(genres))
        if len(distinct_genres) < MIN_GENRE_COUNT:
            raise serializers.ValidationError(f"Requires {MIN_GENRE_COUNT} different genres.")
        return distinct_genres

    def validate_setup_completed(self, setup_completed: bool) -> bool:
        # A user without a completed setup has no profile that others could block or report.
        if not setup_completed:
            raise serializers.ValidationError("Can only be set to true.")
        return setup_completed


class HandleQuerySerializer(PlainSerializer):
    handle = serializers.RegexField(HANDLE_PATTERN)


class HandleAvailabilitySerializer(PlainSerializer):
    available = serializers.BooleanField()
