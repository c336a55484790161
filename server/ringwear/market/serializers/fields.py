from typing import Any
from uuid import UUID

from rest_framework import serializers


class CountryField(serializers.RegexField):
    """An ISO 3166-1 alpha-2 code in upper case."""

    def __init__(self, **options: Any) -> None:
        super().__init__(r"^[A-Z]{2}$", **options)


class DistinctIdsField(serializers.ListField):
    child = serializers.UUIDField()

    def to_internal_value(self, data: Any) -> list[UUID]:
        ids = super().to_internal_value(data)
        if len(set(ids)) != len(ids):
            raise serializers.ValidationError("An id occurs twice.")
        return ids
