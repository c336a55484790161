from rest_framework.exceptions import APIException


class ImportInProgressError(APIException):
    status_code = 409
    default_code = "import_in_progress"
    default_detail = "The caller has a running or paused import. Finish or cancel it first."


class ImportFinishedError(APIException):
    status_code = 409
    default_code = "import_finished"
    default_detail = "The import is done, cancelled or failed, and cannot be resumed."


class AccountChangedError(Exception):
    """The user has linked a Discogs account other than the one that the job reads."""
