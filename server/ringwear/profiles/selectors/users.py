"""What one user may see of another."""

from typing import Any
from uuid import UUID

from django.db.models import OuterRef
from django.shortcuts import get_object_or_404

from ringwear.accounts.selectors import get_visible_users
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.streaks import get_streak
from ringwear.common.counts import SubqueryCount
from ringwear.profiles.selectors.follows import get_visible_follows
from ringwear.profiles.selectors.records import filter_common_records
from ringwear.social.selectors.follows import build_is_following


def get_profile(*, viewer_id: UUID, handle: str) -> dict[str, Any]:
    """Return the fields of ProfileSerializer."""
    user_id = OuterRef("id")
    followers = get_visible_follows(viewer_id=viewer_id, user_id=user_id, side="follower")
    followees = get_visible_follows(viewer_id=viewer_id, user_id=user_id, side="followee")
    users = get_visible_users(viewer_id).filter(handle=handle).select_related("avatar")
    user = get_object_or_404(
        users.annotate(
            follower_count=SubqueryCount(followers.values("id")),
            following_count=SubqueryCount(followees.values("id")),
            is_following=build_is_following(follower_id=viewer_id, followee_id=user_id),
            is_follower=build_is_following(follower_id=user_id, followee_id=viewer_id),
        )
    )
    records = get_owned_records(user.id)
    is_comparable = user.collection_public and user.id != viewer_id
    return {
        "user": user,
        "streak_days": get_streak(user.id).days,
        "record_count": records.count() if user.collection_public else None,
        "common_record_count": (
            filter_common_records(records, viewer_id).count() if is_comparable else None
        ),
    }
