from rest_framework.exceptions import APIException


class NotRatableError(APIException):
    status_code = 409
    default_code = "not_ratable"
    default_detail = "A rating needs a completed or settled order or trade, and both parties."


class AlreadyRatedError(APIException):
    status_code = 409
    default_code = "already_rated"
    default_detail = "The caller has already rated this order or trade."
