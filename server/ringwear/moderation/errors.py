from rest_framework.exceptions import APIException


class OwnContentError(APIException):
    status_code = 400
    default_code = "own_content"
    default_detail = "target_id refers to the caller or to the caller's content."


class ModeratorSuspensionError(APIException):
    status_code = 409
    default_code = "moderator_not_suspendable"
    default_detail = "The author is a moderator. Revoke the role before suspending the account."
