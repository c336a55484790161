from uuid import UUID

from django.db.models import OuterRef, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.social.models import Comment


def get_visible_comments(*, viewer_id: UUID, post_id: UUID | OuterRef) -> QuerySet[Comment]:
    """Return the comments that viewer_id may see on post_id, which must be visible to them."""
    comments = Comment.objects.filter(post_id=post_id)
    return comments.exclude(author_id__in=get_hidden_user_ids(viewer_id))
