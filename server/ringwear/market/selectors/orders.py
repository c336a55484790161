from uuid import UUID

from django.db.models import Q, QuerySet

from ringwear.market.models.orders import OPEN_ORDER_STATES, Order, OrderAddress, OrderState
from ringwear.market.selectors.deals import annotate_groups
from ringwear.market.selectors.field_paths import list_field_names, list_rated_user_paths


def get_visible_orders(user_id: UUID) -> QuerySet[Order]:
    """Return the orders to which user_id is a party. Blocks and suspension do not hide them."""
    return Order.objects.filter(Q(buyer_id=user_id) | Q(seller_id=user_id))


def get_open_orders(user_id: UUID) -> QuerySet[Order]:
    return get_visible_orders(user_id).filter(state__in=OPEN_ORDER_STATES)


def build_needs_action_filter(user_id: UUID) -> Q:
    """Match the orders that are cancelled unless user_id acts."""
    is_to_pay = Q(buyer_id=user_id, state=OrderState.PENDING_PAYMENT)
    return is_to_pay | Q(seller_id=user_id, state=OrderState.PAID)


def count_orders_needing_action(user_id: UUID) -> int:
    return Order.objects.filter(build_needs_action_filter(user_id)).count()


def get_grouped_orders(user_id: UUID) -> QuerySet[Order]:
    return annotate_groups(
        get_visible_orders(user_id),
        needs_action=build_needs_action_filter(user_id),
        is_open=Q(state__in=OPEN_ORDER_STATES),
    )


def load_order_summaries(orders: QuerySet[Order]) -> QuerySet[Order]:
    """Fetch with orders the columns that OrderSummarySerializer reads."""
    return orders.select_related("release", "buyer__avatar", "seller__avatar").only(
        *list_field_names(Order),
        *list_rated_user_paths("buyer"),
        *list_rated_user_paths("seller"),
        "release__thumbnail_url",
    )


def get_order_details(user_id: UUID) -> QuerySet[Order]:
    return load_order_summaries(get_grouped_orders(user_id)).prefetch_related(
        "order_photos__media", "ratings__rater__avatar", "dispute__dispute_photos__media"
    )


def get_latest_address(user_id: UUID) -> dict[str, str] | None:
    addresses = OrderAddress.objects.filter(owner_id=user_id).order_by("-order__created_at")
    return addresses.values_list("ship_to", flat=True).first()
