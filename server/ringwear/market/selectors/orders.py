from uuid import UUID

from django.db.models import Q, QuerySet

from ringwear.market.models.orders import (
    FUNDED_ORDER_STATES,
    OPEN_ORDER_STATES,
    Order,
    OrderAddress,
    OrderState,
)
from ringwear.market.selectors.field_paths import list_field_names, list_rated_user_paths
from ringwear.market.selectors.groups import annotate_groups


def get_visible_orders(user_id: UUID) -> QuerySet[Order]:
    """Return the orders to which user_id is a party. Blocks and suspension do not hide them."""
    return Order.objects.filter(Q(buyer_id=user_id) | Q(seller_id=user_id))


def get_open_orders(user_id: UUID) -> QuerySet[Order]:
    return get_visible_orders(user_id).filter(state__in=OPEN_ORDER_STATES)


def build_needs_action_filter(user_id: UUID) -> Q:
    """Match the orders that are cancelled unless user_id acts."""
    is_to_pay = Q(buyer_id=user_id, state=OrderState.PENDING_PAYMENT)
    return is_to_pay | Q(seller_id=user_id, state=OrderState.PAID)


def get_grouped_orders(user_id: UUID) -> QuerySet[Order]:
    orders: QuerySet[Order] = annotate_groups(
        get_visible_orders(user_id),
        needs_action=build_needs_action_filter(user_id),
        is_open=Q(state__in=OPEN_ORDER_STATES),
    )
    return orders.select_related("release", "buyer__avatar", "seller__avatar").only(
        *list_field_names(Order),
        *list_rated_user_paths("buyer"),
        *list_rated_user_paths("seller"),
        "release__thumbnail_url",
    )


def get_order_details(user_id: UUID) -> QuerySet[Order]:
    return get_grouped_orders(user_id).prefetch_related(
        "order_photos__media", "ratings__rater__avatar", "dispute__dispute_photos__media"
    )


def get_visible_address(order: Order, user_id: UUID) -> dict[str, str] | None:
    """Return ship_to to the buyer always, and to the seller from payment until the order closes."""
    is_visible = user_id == order.buyer_id or order.state in FUNDED_ORDER_STATES
    return order.address.ship_to if is_visible and hasattr(order, "address") else None


def get_latest_address(user_id: UUID) -> dict[str, str] | None:
    addresses = OrderAddress.objects.filter(owner_id=user_id).order_by("-order__created_at")
    return addresses.values_list("ship_to", flat=True).first()
