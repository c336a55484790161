"""What one user may see of another."""

from typing import Any, Literal
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.shortcuts import get_object_or_404

from ringwear.accounts.models import Block, User
from ringwear.accounts.selectors import get_hidden_user_ids, get_visible_users
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.streaks import get_streak
from ringwear.common.pagination import get_page
from ringwear.profiles.selectors.records import filter_common_records
from ringwear.social.models import Follow

FollowSide = Literal["follower", "followee"]


def get_visible_user(*, viewer_id: UUID, handle: str) -> User:
    return get_object_or_404(get_visible_users(viewer_id).select_related("avatar"), handle=handle)


def get_profile(*, viewer_id: UUID, handle: str) -> dict[str, Any]:
    user = get_visible_user(viewer_id=viewer_id, handle=handle)
    followers = get_visible_follows(viewer_id=viewer_id, user_id=user.id, side="follower")
    followees = get_visible_follows(viewer_id=viewer_id, user_id=user.id, side="followee")
    records = get_owned_records(user.id)
    is_comparable = user.collection_public and user.id != viewer_id
    return {
        "user": user,
        "streak_days": get_streak(user.id).days,
        "follower_count": followers.count(),
        "following_count": followees.count(),
        "is_following": followers.filter(follower_id=viewer_id).exists(),
        "is_follower": followees.filter(followee_id=viewer_id).exists(),
        "record_count": records.count() if user.collection_public else None,
        "common_record_count": (
            filter_common_records(records, viewer_id).count() if is_comparable else None
        ),
    }


def get_visible_follows(*, viewer_id: UUID, user_id: UUID, side: FollowSide) -> QuerySet[Follow]:
    """Return the follows that have a user whom viewer_id may see on side, and user_id opposite."""
    opposite_side = "followee" if side == "follower" else "follower"
    follows = Follow.objects.filter(**{opposite_side: user_id})
    return follows.exclude(**{f"{side}__in": get_hidden_user_ids(viewer_id)})


def get_follow_page(
    *, viewer_id: UUID, handle: str, side: FollowSide, limit: int, cursor: str | None = None
) -> dict[str, Any]:
    """Return a page of the followers or followees of handle, most recent follow first."""
    user = get_visible_user(viewer_id=viewer_id, handle=handle)
    viewer_follows = Follow.objects.filter(follower_id=viewer_id, followee_id=OuterRef(side))
    follows = (
        get_visible_follows(viewer_id=viewer_id, user_id=user.id, side=side)
        .select_related(f"{side}__avatar")
        .annotate(is_following=Exists(viewer_follows))
    )
    page = get_page(follows, sort_field="created_at", limit=limit, cursor=cursor)
    results = [
        {"user": getattr(follow, side), "is_following": follow.is_following}
        for follow in page["results"]
    ]
    return {**page, "results": results}


def get_block_page(*, blocker_id: UUID, limit: int, cursor: str | None = None) -> dict[str, Any]:
    blocks = Block.objects.filter(blocker_id=blocker_id).select_related("blocked__avatar")
    page = get_page(blocks, sort_field="created_at", limit=limit, cursor=cursor)
    return {**page, "results": [block.blocked for block in page["results"]]}
