from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, F, Field, Func, OuterRef, Q, QuerySet, Subquery, UUIDField
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.common.pagination import get_page, order_from_cursor
from ringwear.social.models import Comment, Follow, Like, Post, Prompt

# Every time zone's date is within this distance of the UTC date.
MAX_LOCAL_DATE_DISTANCE = timedelta(days=1)


def get_visible_posts(viewer_id: UUID) -> QuerySet[Post]:
    posts = Post.objects.filter(Q(hidden=False) | Q(author_id=viewer_id))
    return posts.exclude(author_id__in=get_hidden_user_ids(viewer_id))


def get_visible_comments(viewer_id: UUID) -> QuerySet[Comment]:
    comments = Comment.objects.filter(post__in=get_visible_posts(viewer_id))
    return comments.exclude(author_id__in=get_hidden_user_ids(viewer_id))


def get_published_prompts() -> QuerySet[Prompt]:
    """Return the prompts whose date may have begun in some time zone."""
    return Prompt.objects.filter(date__lte=timezone.now().date() + MAX_LOCAL_DATE_DISTANCE)


def is_current_date(local_date: date) -> bool:
    return abs(local_date - timezone.now().date()) <= MAX_LOCAL_DATE_DISTANCE


def count_answers(*, viewer_id: UUID, prompt_id: UUID) -> int:
    return get_visible_posts(viewer_id).filter(prompt_id=prompt_id).count()


def add_post_details(posts: QuerySet[Post], viewer_id: UUID) -> QuerySet[Post]:
    """Load what PostSerializer renders in the same query as posts."""
    is_liked = Exists(Like.objects.filter(post=OuterRef("id"), user_id=viewer_id))
    return posts.select_related("author__avatar", "photo", "prompt").annotate(is_liked=is_liked)


def get_post_page(
    *,
    viewer_id: UUID,
    limit: int,
    cursor: str | None = None,
    author_id: UUID | None = None,
    prompt_id: UUID | None = None,
) -> dict[str, Any]:
    """Return a page of the posts of author_id, the answers to prompt_id, or else the feed."""
    posts = get_visible_posts(viewer_id)
    if author_id:
        posts = posts.filter(author_id=author_id)
    elif prompt_id:
        posts = posts.filter(prompt_id=prompt_id)
    else:
        remaining_posts = order_from_cursor(posts, sort_field="created_at", cursor=cursor)
        # get_page reads one post beyond limit to learn whether another page exists.
        candidate_ids = get_feed_post_ids(viewer_id, remaining_posts, limit + 1)
        candidates = Post.objects.filter(id__in=candidate_ids).order_by("-created_at", "-id")
        # Only the posts of the page are joined to their details.
        posts = Post.objects.filter(id__in=candidates.values("id")[: limit + 1])
    posts = add_post_details(posts, viewer_id)
    return get_page(posts, sort_field="created_at", limit=limit, cursor=cursor)


def get_feed_post_ids(
    viewer_id: UUID, ordered_posts: QuerySet[Post], post_count: int
) -> QuerySet[User, Any]:
    """Return ids that include the first post_count of ordered_posts by viewer_id and followees.

    Those posts can only come from the post_count authors whose own first post is newest. The
    query finds these authors with one index lookup per followee, then reads post_count entries of
    each, so its cost depends on neither the number of posts nor their age.
    """
    followee_ids = Follow.objects.filter(follower_id=viewer_id).values("followee_id")
    author_ids = followee_ids.union(User.objects.filter(id=viewer_id).values("id"), all=True)
    author_posts = ordered_posts.filter(author_id=OuterRef("id"))
    sort_key = Func(F("created_at"), F("id"), function="ROW", output_field=Field())
    first_sort_key = Subquery(author_posts.values(sort_key=sort_key)[:1])
    authors = User.objects.filter(id__in=author_ids).order_by(first_sort_key.desc(nulls_last=True))
    post_ids = ArraySubquery(author_posts.values("id")[:post_count])
    return User.objects.filter(id__in=authors[:post_count]).values(
        post_id=Func(post_ids, function="UNNEST", output_field=UUIDField())
    )
