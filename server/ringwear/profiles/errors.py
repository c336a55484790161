from rest_framework.exceptions import APIException


class DeletionBlockedError(APIException):
    status_code = 409
    default_code = "deletion_blocked"
    default_detail = "GET /account/deletion-blockers lists what has to close first."
