"""What several seed steps share."""

from datetime import UTC, datetime, timedelta, tzinfo
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from ringwear.accounts.models import Role, User
from ringwear.media.services import create_media
from ringwear.notifications.models import Notification

MAX_UNREAD_AGE = timedelta(days=3)


def get_machine_time_zone() -> tzinfo:
    """Return the zone that a phone beside this machine has. Django sets the process's to UTC."""
    try:
        with Path("/etc/localtime").open("rb") as zone_file:
            return ZoneInfo.from_file(zone_file)
    except FileNotFoundError:
        return UTC


def get_utc_offset_minutes(local_time: datetime) -> int:
    return (local_time.utcoffset() or timedelta()) // timedelta(minutes=1)


def get_moderator() -> User:
    return User.objects.filter(role=Role.MODERATOR).earliest("created_at")


def upload_image(owner_id: UUID, image: Image.Image) -> UUID:
    output = BytesIO()
    image.save(output, "JPEG", quality=92)
    file = SimpleUploadedFile("photo.jpg", output.getvalue())
    return create_media(owner_id=owner_id, media_id=uuid4(), file=file).id


def mark_old_notifications_read(kind_prefix: str) -> None:
    now = timezone.now()
    notifications = Notification.objects.filter(kind__startswith=kind_prefix)
    notifications.filter(created_at__lt=now - MAX_UNREAD_AGE).update(read_at=now)
