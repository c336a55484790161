import uuid
from datetime import timedelta
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags, Image

from ringwear.media.models import Media
from ringwear.media.services import delete_unreferenced_media
from ringwear.media.tests.factories import MediaFactory


def encode_image(size=(300, 200), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_file(client, content, media_id=None):
    body = {"id": media_id or uuid.uuid4(), "file": SimpleUploadedFile("photo.jpg", content)}
    return client.post("/media", body, format="multipart")


def download_image(client, url):
    return Image.open(BytesIO(client.get(url, HTTP_ACCEPT="image/*").content))


def test_large_photo_is_resized_and_gets_a_thumbnail(client, anonymous_client):
    media = upload_file(client, encode_image((4096, 2048))).json()

    assert download_image(anonymous_client, media["url"]).size == (2048, 1024)
    assert download_image(anonymous_client, media["thumbnail_url"]).size == (480, 240)


def test_exif_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = upload_file(client, encode_image((300, 200), exif=exif)).json()

    assert download_image(client, media["url"]).size == (200, 300)


def test_metadata_is_removed(client):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"

    media = upload_file(client, encode_image(exif=exif, comment="home")).json()

    assert not {"exif", "comment"} & download_image(client, media["url"]).info.keys()


def test_transparency_becomes_white(client):
    media = upload_file(client, encode_image(image_format="PNG", mode="RGBA")).json()

    assert download_image(client, media["url"]).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"plain text", encode_image(image_format="TIFF"), encode_image()[:700]],
    ids=["text", "tiff", "truncated"],
)
def test_unreadable_image_is_refused(client, content):
    assert upload_file(client, content).json()["code"] == "invalid_image"


def test_file_over_15_megabytes_is_refused(client):
    content = encode_image() + bytes(15 * 1024 * 1024)

    assert upload_file(client, content).json()["code"] == "image_too_large"


def test_image_over_50_megapixels_is_refused(client):
    content = encode_image((8000, 7000), image_format="PNG", mode="1")

    assert upload_file(client, content).json()["code"] == "image_too_large"


def test_repeated_upload_returns_the_existing_photo(client):
    first_media = upload_file(client, encode_image()).json()

    assert upload_file(client, encode_image(), first_media["id"]).json() == first_media


def test_id_of_another_users_photo_is_a_conflict(client):
    assert upload_file(client, encode_image(), MediaFactory().id).status_code == 409


def test_unreferenced_photo_is_deleted_after_a_day(client, anonymous_client, time_machine):
    media = upload_file(client, encode_image()).json()
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    delete_unreferenced_media()

    assert anonymous_client.get(media["url"]).status_code == 404


def test_referenced_photo_is_kept(user, time_machine):
    user.avatar = MediaFactory(owner=user)
    user.save()
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    delete_unreferenced_media()

    assert Media.objects.count() == 1
