from rest_framework.exceptions import APIException


class PaymentsUnavailableError(APIException):
    status_code = 409
    default_code = "payments_unavailable"
    default_detail = "PAYMENT_PROVIDER is not configured."


class PaymentProviderError(APIException):
    status_code = 503
    default_code = "payment_provider_unavailable"
    default_detail = "The payment provider timed out or failed. The call can be repeated."


class PayoutAlreadyPaidError(APIException):
    status_code = 409
    default_code = "payout_already_paid"
    default_detail = "The payout already has a transfer reference."


class OwnPayoutError(APIException):
    status_code = 403
    default_code = "own_payout"
    default_detail = "A moderator cannot record a payout of which they are the recipient."
