from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import Exists, ForeignObjectRel, OuterRef
from django.utils import timezone

from ringwear.common.errors import IdConflictError
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.media.files import get_image_name, get_thumbnail_name
from ringwear.media.images import MAX_IMAGE_SIDE, MAX_THUMBNAIL_SIDE, decode_upload, encode_jpeg
from ringwear.media.models import Media

UPLOADS_PER_USER = "600/hour"
UNREFERENCED_MEDIA_LIFETIME = timedelta(days=1)


def create_media(*, owner_id: UUID, media_id: UUID, file: UploadedFile[Any]) -> Media:
    enforce_rate_limit(UPLOADS_PER_USER, action="upload", subject=owner_id)
    image = decode_upload(file)
    with transaction.atomic():
        media, is_new = Media.objects.get_or_create(id=media_id, defaults={"owner_id": owner_id})
        if media.owner_id != owner_id:
            raise IdConflictError
        if is_new:
            image_file = ContentFile(encode_jpeg(image, MAX_IMAGE_SIDE))
            thumbnail_file = ContentFile(encode_jpeg(image, MAX_THUMBNAIL_SIDE))
            default_storage.save(get_image_name(media.key), image_file)
            default_storage.save(get_thumbnail_name(media.key), thumbnail_file)
    return media


def delete_media(media: Media) -> None:
    default_storage.delete(get_image_name(media.key))
    default_storage.delete(get_thumbnail_name(media.key))
    media.delete()


def delete_unreferenced_media() -> None:
    """Delete photos older than UNREFERENCED_MEDIA_LIFETIME to which no foreign key points."""
    candidates = Media.objects.filter(created_at__lt=timezone.now() - UNREFERENCED_MEDIA_LIFETIME)
    for relation in Media._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel):
            referring_rows = relation.field.model._default_manager
            references = referring_rows.filter(**{relation.field.name: OuterRef("id")})
            candidates = candidates.exclude(Exists(references))
    for media in candidates.iterator():
        delete_media(media)
