from rest_framework.exceptions import APIException


class RoomNameTakenError(APIException):
    status_code = 409
    default_code = "room_name_taken"
    default_detail = "name belongs to another room."


class NotMemberError(APIException):
    status_code = 403
    default_code = "not_a_member"
    default_detail = "The caller is not a member of conversation_id."


class JoinLimitError(APIException):
    status_code = 409
    default_code = "join_limit_reached"
    default_detail = "The socket has joined the maximum number of conversations."


class UpgradeRequiredError(APIException):
    status_code = 426
    default_code = "upgrade_required"
    default_detail = "This path accepts only WebSocket connections."
