from uuid import UUID

from ringwear.media.errors import UnknownMediaError
from ringwear.media.models import Media


def get_own_media(*, owner_id: UUID, media_id: UUID) -> Media:
    media = Media.objects.filter(id=media_id, owner_id=owner_id).first()
    if media is None:
        raise UnknownMediaError
    return media
