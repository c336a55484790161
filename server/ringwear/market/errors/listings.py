from rest_framework.exceptions import APIException


class RecordUnavailableError(APIException):
    status_code = 409
    default_code = "record_unavailable"
    default_detail = "A record is deleted, has changed owner, or is reserved."


class RecordAlreadyListedError(APIException):
    status_code = 409
    default_code = "record_already_listed"
    default_detail = "record_id already has an active listing."


class RecordUngradedError(APIException):
    status_code = 409
    default_code = "record_ungraded"
    default_detail = "A listed record needs both media_grade and sleeve_grade."


class ListingReservedError(APIException):
    status_code = 409
    default_code = "listing_reserved"
    default_detail = "The listing is reserved for an order or a trade."


class ListingClosedError(APIException):
    status_code = 409
    default_code = "listing_closed"
    default_detail = "The listing is sold or withdrawn."
