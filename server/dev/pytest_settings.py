"""Settings for pytest: loopback addresses, in-memory files, and tasks that run inline."""

import os

os.environ["DEV_HOST"] = "127.0.0.1"
os.environ["DATABASE_POOL_SIZE"] = "30"

from dev.settings import *  # noqa: F403

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
