from rest_framework.exceptions import APIException, NotFound


class OwnerDeletedError(NotFound):
    default_detail = "The account that owns the collection has been deleted."


class UnknownReleaseError(APIException):
    status_code = 400
    default_code = "unknown_release"
    default_detail = "release_id does not name a release that a catalog search has returned."


class PhotoLimitError(APIException):
    status_code = 409
    default_code = "photo_limit_reached"
    default_detail = "A record has at most 12 photos."


class SpinLimitError(APIException):
    status_code = 409
    default_code = "spin_limit_reached"
    default_detail = "A record has at most 50 spins on one local_date."


class FutureSpinError(APIException):
    status_code = 400
    default_code = "spin_in_future"
    default_detail = "played_at is in the future."


class ImpossibleLocalDateError(APIException):
    status_code = 400
    default_code = "impossible_local_date"
    default_detail = "No time zone has local_date at played_at."


class CursorAheadError(APIException):
    status_code = 409
    default_code = "cursor_ahead"
    default_detail = "cursor exceeds the latest version. Sync again from cursor 0."


class RecordListedError(APIException):
    status_code = 409
    default_code = "record_listed"
    default_detail = "A listed record cannot be deleted, re-matched or left without a grade."


class RecordReservedError(APIException):
    status_code = 409
    default_code = "record_reserved"
    default_detail = "A reserved record cannot be deleted, and its pressing and grades are fixed."
