from celery import shared_task
from django.core.files.storage import default_storage

from ringwear.media.files import get_image_name, get_thumbnail_name
from ringwear.profiles.models import PendingFileDeletion


@shared_task
def delete_pending_files() -> None:
    """A row outlives its files, so the next run repeats whatever this one fails to delete."""
    for deletion in PendingFileDeletion.objects.iterator():
        default_storage.delete(get_image_name(deletion.media_key))
        default_storage.delete(get_thumbnail_name(deletion.media_key))
        deletion.delete()
