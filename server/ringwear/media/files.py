"""Names and public URLs of a photo's two files."""

from django.conf import settings


def get_image_name(key: str) -> str:
    return f"{key}.jpg"


def get_thumbnail_name(key: str) -> str:
    return f"{key}-thumbnail.jpg"


def get_file_url(file_name: str) -> str:
    """Return a URL that never expires, so that phones can cache the file."""
    return f"{settings.PUBLIC_URL}/media/files/{file_name}"
