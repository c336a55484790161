from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.text import Truncator

from ringwear.common.errors import IdConflictError
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.notifications.models import Notification, NotificationKind
from ringwear.notifications.services import MAX_SUBJECT_LENGTH, notify_user
from ringwear.social.models import Comment
from ringwear.social.services.posts import lock_visible_post

COMMENT_RATE = "200/hour"


@transaction.atomic
def create_comment(*, author_id: UUID, post_id: UUID, comment_id: UUID, text: str) -> Comment:
    """Add a comment, or return the one that author_id already created as comment_id."""
    enforce_rate_limit(COMMENT_RATE, action="comment", subject=author_id)
    post = lock_visible_post(viewer_id=author_id, post_id=post_id)
    comment, is_created = Comment.objects.get_or_create(
        id=comment_id, defaults={"post": post, "author_id": author_id, "text": text}
    )
    if (comment.author_id, comment.post_id) != (author_id, post_id):
        raise IdConflictError
    if is_created:
        notify_user(
            recipient_id=post.author_id,
            kind=NotificationKind.POST_COMMENTED,
            actor_id=author_id,
            target_id=post_id,
            subject=text,
        )
    return comment


def delete_own_comment(*, author_id: UUID, comment_id: UUID) -> None:
    remove_comment(get_object_or_404(Comment, id=comment_id, author_id=author_id).id)


@transaction.atomic
def remove_comment(comment_id: UUID) -> None:
    """Delete a comment and the notification that quotes it."""
    comment = Comment.objects.filter(id=comment_id).first()
    if comment is None:
        return
    Notification.objects.filter(
        kind=NotificationKind.POST_COMMENTED,
        actor_id=comment.author_id,
        target_id=comment.post_id,
        subject=Truncator(comment.text).chars(MAX_SUBJECT_LENGTH),
    ).delete()
    comment.delete()
