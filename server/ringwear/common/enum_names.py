from typing import Any

from django.db.models import TextChoices

from ringwear.common.genres import GENRE_CHOICES


def get_enum_names() -> dict[str, Any]:
    """Name each OpenAPI enum after its TextChoices class. Call it once the models have loaded."""
    return {"Genre": GENRE_CHOICES} | {
        choices.__name__: choices for choices in TextChoices.__subclasses__()
    }
