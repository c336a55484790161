from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.shortcuts import get_object_or_404

from ringwear.collection.selectors import get_owned_records
from ringwear.common.errors import IdConflictError
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.media.selectors import get_own_media
from ringwear.notifications.models import Notification, NotificationKind
from ringwear.social.errors import UnknownPromptError, UnknownRecordError
from ringwear.social.models import Post
from ringwear.social.selectors.posts import get_visible_posts
from ringwear.social.selectors.prompts import get_published_prompts

POST_RATE = "60/hour"


def create_post(
    *,
    author_id: UUID,
    post_id: UUID,
    text: str = "",
    photo_id: UUID | None = None,
    record_id: UUID | None = None,
    prompt_id: UUID | None = None,
    is_now_playing: bool = False,
) -> Post:
    """Publish a post, or return the one that author_id already created as post_id."""
    if post := Post.objects.filter(id=post_id, author_id=author_id).first():
        return post
    enforce_rate_limit(POST_RATE, action="post", subject=author_id)
    if prompt_id and not get_published_prompts().filter(id=prompt_id).exists():
        raise UnknownPromptError
    fields = {
        "author_id": author_id,
        "text": text,
        "photo": get_own_media(owner_id=author_id, media_id=photo_id) if photo_id else None,
        "record": copy_public_fields(author_id, record_id) if record_id else None,
        "prompt_id": prompt_id,
        "is_now_playing": is_now_playing,
    }
    post, _ = Post.objects.get_or_create(id=post_id, defaults=fields)
    if post.author_id != author_id:
        raise IdConflictError
    return post


def copy_public_fields(owner_id: UUID, record_id: UUID) -> dict[str, Any]:
    records = get_owned_records(owner_id).filter(id=record_id)
    public_fields = records.values(
        "release_id",
        "artist",
        "title",
        "year",
        "variant",
        cover_url=F("release__cover_url"),
        thumbnail_url=F("release__thumbnail_url"),
    ).first()
    if public_fields is None:
        raise UnknownRecordError
    return dict(public_fields)


def lock_visible_post(*, viewer_id: UUID, post_id: UUID) -> Post:
    """Lock a post until the current transaction ends. like_count changes only under this lock."""
    return get_object_or_404(get_visible_posts(viewer_id).select_for_update(), id=post_id)


def describe_post(post: Post) -> str:
    """Return the subject of a notification about post."""
    return post.text or (post.record["title"] if post.record else "")


def delete_own_post(*, author_id: UUID, post_id: UUID) -> None:
    remove_post(get_object_or_404(Post, id=post_id, author_id=author_id).id)


@transaction.atomic
def remove_post(post_id: UUID) -> None:
    """Delete a post with its likes, its comments and their notifications."""
    if post := Post.objects.select_for_update().filter(id=post_id).first():
        kinds = [NotificationKind.POST_LIKED, NotificationKind.POST_COMMENTED]
        Notification.objects.filter(target_id=post_id, kind__in=kinds).delete()
        post.delete()


def hide_post(post_id: UUID) -> None:
    Post.objects.filter(id=post_id).update(hidden=True)


def restore_post(post_id: UUID) -> None:
    Post.objects.filter(id=post_id).update(hidden=False)
