from uuid import UUID

from django.db import transaction

from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.notifications.models import NotificationKind
from ringwear.notifications.services import notify_user
from ringwear.social.models import Post
from ringwear.social.services.posts import describe_post, lock_visible_post

LIKE_RATE = "1000/hour"


@transaction.atomic
def like_post(*, user_id: UUID, post_id: UUID) -> Post:
    enforce_rate_limit(LIKE_RATE, action="like", subject=user_id)
    post = lock_visible_post(viewer_id=user_id, post_id=post_id)
    _, is_created = post.likes.get_or_create(user_id=user_id)
    if is_created:
        post.like_count += 1
        post.save(update_fields=["like_count"])
        notify_user(
            recipient_id=post.author_id,
            kind=NotificationKind.POST_LIKED,
            actor_id=user_id,
            target_id=post_id,
            subject=describe_post(post),
        )
    return post


@transaction.atomic
def unlike_post(*, user_id: UUID, post_id: UUID) -> Post:
    post = lock_visible_post(viewer_id=user_id, post_id=post_id)
    deleted_count, _ = post.likes.filter(user_id=user_id).delete()
    post.like_count -= deleted_count
    post.save(update_fields=["like_count"])
    return post
