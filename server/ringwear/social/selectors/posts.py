from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids, get_visible_user
from ringwear.common.counts import SubqueryCount
from ringwear.social.models import Like, Post
from ringwear.social.selectors.comments import get_visible_comments


def get_unhidden_posts(viewer_id: UUID) -> QuerySet[Post]:
    """Leave out other users' hidden posts. The caller must limit the result to visible authors."""
    return Post.objects.filter(Q(hidden=False) | Q(author_id=viewer_id))


def get_visible_posts(viewer_id: UUID) -> QuerySet[Post]:
    return get_unhidden_posts(viewer_id).exclude(author_id__in=get_hidden_user_ids(viewer_id))


def get_author_posts(*, viewer_id: UUID, handle: str) -> QuerySet[Post]:
    """Raise Http404 unless viewer_id may see the user with handle."""
    author = get_visible_user(viewer_id=viewer_id, handle=handle)
    return get_unhidden_posts(viewer_id).filter(author_id=author.id)


def get_prompt_answers(*, viewer_id: UUID, prompt_id: UUID) -> QuerySet[Post]:
    return get_visible_posts(viewer_id).filter(prompt_id=prompt_id)


def add_post_details(posts: QuerySet[Post], viewer_id: UUID) -> QuerySet[Post]:
    """Load what PostSerializer renders in the same query as posts."""
    comments = get_visible_comments(viewer_id=viewer_id, post_id=OuterRef("id"))
    return posts.select_related("author__avatar", "photo", "prompt").annotate(
        is_liked=Exists(Like.objects.filter(post_id=OuterRef("id"), user_id=viewer_id)),
        comment_count=SubqueryCount(comments.values("id")),
    )
