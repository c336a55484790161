from typing import Any, Literal
from uuid import UUID

from django.db.models import OuterRef, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.common.pagination import get_page
from ringwear.social.models import Follow
from ringwear.social.selectors.follows import build_is_following

FollowSide = Literal["follower", "followee"]


def get_visible_follows(
    *, viewer_id: UUID, user_id: UUID | OuterRef, side: FollowSide
) -> QuerySet[Follow]:
    """Return the follows that have a user whom viewer_id may see on side, and user_id opposite."""
    opposite_side = "followee" if side == "follower" else "follower"
    follows = Follow.objects.filter(**{opposite_side: user_id})
    return follows.exclude(**{f"{side}__in": get_hidden_user_ids(viewer_id)})


def get_follow_page(
    *, viewer_id: UUID, user_id: UUID, side: FollowSide, limit: int, cursor: str | None = None
) -> dict[str, Any]:
    """Return a page of the followers or followees of user_id, most recent follow first."""
    follows = (
        get_visible_follows(viewer_id=viewer_id, user_id=user_id, side=side)
        .select_related(f"{side}__avatar")
        .annotate(
            is_following=build_is_following(follower_id=viewer_id, followee_id=OuterRef(side))
        )
    )
    page = get_page(follows, sort_field="created_at", limit=limit, cursor=cursor)
    results = [
        {"user": getattr(follow, side), "is_following": follow.is_following}
        for follow in page["results"]
    ]
    return {**page, "results": results}
