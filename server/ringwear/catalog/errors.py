from rest_framework.exceptions import APIException


class LinkExpiredError(APIException):
    status_code = 409
    default_code = "catalog_link_expired"
    default_detail = "attempt_id is not the caller's unexpired attempt, or verifier was refused."


class NotLinkedError(APIException):
    status_code = 409
    default_code = "catalog_not_linked"
    default_detail = "The caller has not linked a Discogs account."
