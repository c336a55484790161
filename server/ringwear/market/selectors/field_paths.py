"""Arguments of QuerySet.only. Building unread columns into models is much of a list's time."""

from django.db.models import Model


def list_field_names(model: type[Model]) -> list[str]:
    return [field.name for field in model._meta.fields]


def list_rated_user_paths(relation: str) -> list[str]:
    """Return the columns of the user at relation that RatedUserSerializer reads."""
    names = ["handle", "seller_rating", "rating_count", "avatar__key"]
    return [f"{relation}__{name}" for name in names]


def list_valuation_paths(relation: str) -> list[str]:
    """Return the columns of the valuation at relation that ReleaseValuationSerializer reads."""
    return [f"{relation}__{name}" for name in ("prices", "sale_counts", "updated_at")]
