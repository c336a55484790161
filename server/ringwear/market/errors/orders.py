from rest_framework.exceptions import APIException


class OwnListingError(APIException):
    status_code = 409
    default_code = "buying_own_listing"
    default_detail = "listing_id is a listing of the caller."


class ListingNotForSaleError(APIException):
    status_code = 409
    default_code = "listing_not_for_sale"
    default_detail = "The listing is reserved, closed or trade-only."


class OrderTermsChangedError(APIException):
    status_code = 409
    default_code = "order_terms_changed"
    default_detail = "The listing no longer matches expected_total or expected_revision."


class TooManyUnpaidOrdersError(APIException):
    status_code = 409
    default_code = "too_many_unpaid_orders"
    default_detail = "The caller has the maximum number of orders in pending_payment."


class OrderStateError(APIException):
    status_code = 409
    default_code = "order_state_conflict"
    default_detail = "The order's state does not allow this action."


class OrderRoleError(APIException):
    status_code = 403
    default_code = "order_role_forbidden"
    default_detail = "This action belongs to the order's other party."
