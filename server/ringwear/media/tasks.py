from celery import shared_task

from ringwear.media import services


@shared_task
def delete_unreferenced_media() -> None:
    services.delete_unreferenced_media()
