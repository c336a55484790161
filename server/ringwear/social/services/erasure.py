from uuid import UUID

from django.db.models import Count, F, OuterRef, Subquery

from ringwear.social.models import Comment, Like, Post


def erase_feed_activity(user_id: UUID) -> None:
    """Delete the likes and comments of user_id, and subtract them from their posts' counts.

    Their own posts are locked too, so that nobody adds to one before the cascade deletes it.
    """
    likes = Like.objects.filter(user_id=user_id)
    comments = Comment.objects.filter(author_id=user_id)
    own_post_ids = Post.objects.filter(author_id=user_id).values("id")
    post_ids = own_post_ids.union(likes.values("post_id"), comments.values("post_id"))
    list(Post.objects.filter(id__in=post_ids).order_by("id").select_for_update().values("id"))

    Post.objects.filter(id__in=likes.values("post_id")).update(like_count=F("like_count") - 1)
    comment_counts = comments.filter(post=OuterRef("id")).values("post").annotate(count=Count("*"))
    Post.objects.filter(id__in=comments.values("post_id")).update(
        comment_count=F("comment_count") - Subquery(comment_counts.values("count"))
    )
    likes.delete()
    comments.delete()
