from uuid import UUID

from django.db.models import Exists, OuterRef

from ringwear.social.models import Follow


def build_is_following(*, follower_id: UUID | OuterRef, followee_id: UUID | OuterRef) -> Exists:
    return Exists(Follow.objects.filter(follower_id=follower_id, followee_id=followee_id))
