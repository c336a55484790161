from rest_framework.exceptions import APIException


class OwnContentError(APIException):
    status_code = 400
    default_code = "own_content"
    default_detail = "target_id refers to the caller or to the caller's content."
