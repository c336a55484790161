from uuid import UUID

from django.db.models import F

from ringwear.social.models import Like, Post


def erase_likes(user_id: UUID) -> None:
    """Delete the likes of user_id, and subtract each from its post's like_count.

    Their own posts are locked too, so that nobody adds to one before the cascade deletes it.
    """
    likes = Like.objects.filter(user_id=user_id)
    own_post_ids = Post.objects.filter(author_id=user_id).values("id")
    post_ids = own_post_ids.union(likes.values("post_id"))
    list(Post.objects.filter(id__in=post_ids).order_by("id").select_for_update().values("id"))
    Post.objects.filter(id__in=likes.values("post_id")).update(like_count=F("like_count") - 1)
    likes.delete()
