from rest_framework.exceptions import APIException


class TradingWithSelfError(APIException):
    status_code = 409
    default_code = "trading_with_self"
    default_detail = "listing_id is a listing of the caller."


class ListingNotForTradeError(APIException):
    status_code = 409
    default_code = "listing_not_for_trade"
    default_detail = "The listing is reserved, closed or sale-only."


class TradeAlreadyProposedError(APIException):
    status_code = 409
    default_code = "trade_already_proposed"
    default_detail = "The caller already has an open proposal for listing_id."


class TradeRecordUnavailableError(APIException):
    status_code = 409
    default_code = "trade_record_unavailable"
    default_detail = "A record does not exist, is reserved, or is not one that the caller may name."


class TradeRecordChangedError(APIException):
    status_code = 409
    default_code = "trade_record_changed"
    default_detail = "A record's pressing or grades differ from what the terms describe."


class TradeVersionError(APIException):
    status_code = 409
    default_code = "trade_version_conflict"
    default_detail = "version is not the current version of the terms."


class TradeStateError(APIException):
    status_code = 409
    default_code = "trade_state_conflict"
    default_detail = "The caller cannot take this action in the trade's current state."
