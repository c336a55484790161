import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("ringwear")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

app.conf.beat_schedule = {
    "delete-expired-credentials": {
        "task": "ringwear.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=4, minute=0),
    },
    "delete-unreferenced-media": {
        "task": "ringwear.media.tasks.delete_unreferenced_media",
        "schedule": crontab(hour=4, minute=30),
    },
}
