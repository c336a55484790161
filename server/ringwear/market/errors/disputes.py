from rest_framework.exceptions import APIException


class OwnDisputeError(APIException):
    status_code = 403
    default_code = "own_dispute"
    default_detail = "A moderator cannot settle a dispute to which they are a party."


class DisputeSettledError(APIException):
    status_code = 409
    default_code = "dispute_settled"
    default_detail = "The dispute is already settled."
