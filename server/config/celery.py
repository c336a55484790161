import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("ringwear")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

# The frequent tasks expire, so that a stopped worker does not return to a backlog of them.
app.conf.beat_schedule = {
    "restart-due-imports": {
        "task": "ringwear.imports.tasks.restart_due_imports",
        "schedule": 2,
        "options": {"expires": 10},
    },
    "refresh-catalog-data": {
        "task": "ringwear.valuations.tasks.refresh_catalog_data",
        "schedule": 5,
        "options": {"expires": 5},
    },
    "reconcile-payments": {
        "task": "ringwear.payments.tasks.reconcile_payments",
        "schedule": 30,
        "options": {"expires": 30},
    },
    "process-expired-deadlines": {
        "task": "ringwear.market.tasks.process_expired_deadlines",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "run-nightly-valuation": {
        "task": "ringwear.valuations.tasks.run_nightly_valuation",
        "schedule": crontab(hour=3, minute=0),
    },
    "delete-expired-credentials": {
        "task": "ringwear.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=4, minute=0),
    },
    "delete-pending-files": {
        "task": "ringwear.profiles.tasks.delete_pending_files",
        "schedule": crontab(minute=15),
    },
    "delete-unreferenced-media": {
        "task": "ringwear.media.tasks.delete_unreferenced_media",
        "schedule": crontab(hour=4, minute=30),
    },
}
