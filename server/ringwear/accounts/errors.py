from rest_framework.exceptions import APIException


class WrongCodeError(APIException):
    status_code = 400
    default_code = "wrong_code"
    default_detail = "code does not match the code sent to email."


class ExpiredCodeError(APIException):
    status_code = 400
    default_code = "expired_code"
    default_detail = "email has no usable code: it expired, was used, or had 5 wrong tries."


class MailUnavailableError(APIException):
    status_code = 503
    default_code = "mail_unavailable"
    default_detail = "The SMTP server did not accept the message."


class RefreshRefusedError(APIException):
    status_code = 401
    default_code = "refresh_refused"
    default_detail = "refresh is invalid, expired, superseded or revoked."


class AccountDeletedError(APIException):
    status_code = 401
    default_code = "account_deleted"
    default_detail = "The account to which refresh was issued has been deleted."


class HandleTakenError(APIException):
    status_code = 409
    default_code = "handle_taken"
    default_detail = "handle belongs to another user."


class AccountSuspendedError(APIException):
    status_code = 403
    default_code = "account_suspended"
    default_detail = "A moderator has suspended the caller's account."
