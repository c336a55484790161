from django.db import models


class PendingFileDeletion(models.Model):
    """A deleted account's photo whose files are still in storage."""

    media_key = models.CharField(primary_key=True, max_length=32)
