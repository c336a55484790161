from typing import Any

from rest_framework import serializers


# Base of every serializer. It validates or renders; services do the writing. A docstring here
# would become the OpenAPI description of every subclass that has none.
class PlainSerializer(serializers.Serializer[Any]):
    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated fields of data, or raise ValidationError."""
        serializer = cls(data=data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class MoneyField(serializers.DecimalField):
    """A non-negative amount in the deployment's currency, sent as a decimal string."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**{"max_digits": 12, "decimal_places": 2, "min_value": 0, **options})


class ErrorSerializer(PlainSerializer):
    code = serializers.CharField()
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A declared attribute named `fields` would shadow Serializer.fields.
        messages = serializers.ListField(child=serializers.CharField())
        return {**super().get_fields(), "fields": serializers.DictField(child=messages)}
