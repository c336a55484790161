import uuid

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer
from ringwear.imports.csv_files.errors import FileTooLargeError

MAX_FILE_BYTES = 20 * 1024 * 1024


class CsvUploadSerializer(PlainSerializer):
    id = serializers.UUIDField(default=uuid.uuid4, help_text="Makes a repeated upload idempotent.")
    file = serializers.FileField(allow_empty_file=True)

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if file.size and file.size > MAX_FILE_BYTES:
            raise FileTooLargeError
        return file
