from rest_framework.exceptions import APIException


class InvalidImageError(APIException):
    status_code = 400
    default_code = "invalid_image"
    default_detail = "file is not a readable JPEG, PNG or WebP image."


class ImageTooLargeError(APIException):
    status_code = 413
    default_code = "image_too_large"
    default_detail = "file exceeds 15 MB or 50 megapixels."


class UnknownMediaError(APIException):
    status_code = 400
    default_code = "unknown_media"
    default_detail = "The media id does not name a photo that the caller uploaded."
