from rest_framework.exceptions import APIException


class UnknownRecordError(APIException):
    status_code = 400
    default_code = "unknown_post_record"
    default_detail = "record_id is not a record that the caller owns."


class UnknownPromptError(APIException):
    status_code = 400
    default_code = "unknown_prompt"
    default_detail = "prompt_id is not a published prompt."


class PromptDateError(APIException):
    status_code = 400
    default_code = "prompt_date_out_of_range"
    default_detail = "date is more than one day from the current UTC date."


class PromptAnsweredError(APIException):
    status_code = 409
    default_code = "prompt_answered"
    default_detail = "The prompt of date has answers, so its text cannot change."
