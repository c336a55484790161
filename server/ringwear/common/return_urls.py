from django.conf import settings
from rest_framework import serializers


def validate_return_url(return_url: str) -> None:
    if not return_url.startswith(tuple(settings.APP_URL_PREFIXES)):
        raise serializers.ValidationError("Does not start with one of APP_URL_PREFIXES.")


class ReturnUrlField(serializers.RegexField):
    """The deep link at which a browser flow returns to the app."""

    def __init__(self) -> None:
        super().__init__(
            r'^[!"$-~]+$',
            max_length=500,
            validators=[validate_return_url],
            help_text="A deep link of the app, without a fragment.",
        )
