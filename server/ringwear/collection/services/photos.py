from uuid import UUID

from django.shortcuts import get_object_or_404

from ringwear.collection.errors import PhotoLimitError
from ringwear.collection.models import Record, RecordPhoto
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.services.versions import lock_collection, save_rows
from ringwear.media.selectors import get_own_media

MAX_PHOTO_COUNT = 12


def add_record_photo(*, owner_id: UUID, record_id: UUID, media_id: UUID) -> None:
    with lock_collection(owner_id) as counter:
        record = get_object_or_404(get_owned_records(owner_id), id=record_id)
        media = get_own_media(owner_id=owner_id, media_id=media_id)
        RecordPhoto.objects.get_or_create(record=record, media=media)
        if RecordPhoto.objects.filter(record=record).count() > MAX_PHOTO_COUNT:
            raise PhotoLimitError
        save_rows(counter, [record])


def remove_record_photo(*, owner_id: UUID, record_id: UUID, media_id: UUID) -> None:
    with lock_collection(owner_id) as counter:
        record = get_object_or_404(Record, owner_id=owner_id, id=record_id)
        RecordPhoto.objects.filter(record=record, media_id=media_id).delete()
        save_rows(counter, [record])
