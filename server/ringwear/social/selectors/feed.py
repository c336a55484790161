import heapq
from datetime import datetime
from itertools import chain
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Field, Func, OuterRef, QuerySet, Subquery

from ringwear.accounts.models import User
from ringwear.accounts.selectors import get_visible_users
from ringwear.common.pagination import order_from_cursor
from ringwear.social.models import Follow, Post
from ringwear.social.selectors.posts import get_unhidden_posts


def get_feed_posts(*, viewer_id: UUID, limit: int, cursor: str | None = None) -> QuerySet[Post]:
    """Return the posts of the feed of viewer_id that get_page reads after cursor.

    The cost depends on the number of followees, and not on the number of posts or their age.
    """
    # get_page reads one post beyond limit to learn whether another page exists.
    post_count = limit + 1
    posts = order_from_cursor(get_unhidden_posts(viewer_id), sort_field="created_at", cursor=cursor)
    times_by_author_id = get_newest_post_times(
        authors=get_feed_authors(viewer_id), ordered_posts=posts, post_count=post_count
    )
    page_times = heapq.nlargest(post_count, chain(*times_by_author_id.values()))
    if not page_times:
        return Post.objects.none()
    posts = posts.filter(author_id__in=list(times_by_author_id), created_at__gte=page_times[-1])
    # The slice keeps PostgreSQL from joining more than the page's posts to their details.
    return Post.objects.filter(id__in=posts.values("id")[:post_count])


def get_feed_authors(viewer_id: UUID) -> QuerySet[User]:
    followee_ids = Follow.objects.filter(follower_id=viewer_id).values("followee_id")
    author_ids = followee_ids.union(User.objects.filter(id=viewer_id).values("id"), all=True)
    return get_visible_users(viewer_id).filter(id__in=author_ids)


def get_newest_post_times(
    *, authors: QuerySet[User], ordered_posts: QuerySet[Post], post_count: int
) -> dict[UUID, list[datetime]]:
    """Return the created_at of the first post_count posts of each of post_count authors.

    They are the authors whose first post is newest, so no other has one of the first post_count
    of ordered_posts.
    """
    author_posts = ordered_posts.filter(author_id=OuterRef("id"))
    sort_key = Func("created_at", "id", function="ROW", output_field=Field())
    first_sort_key = Subquery(author_posts.values(sort_key=sort_key)[:1])
    post_times = ArraySubquery(author_posts.values("created_at")[:post_count])
    ordered_authors = authors.order_by(first_sort_key.desc(nulls_last=True))
    return dict(ordered_authors.values_list("id", post_times)[:post_count])
