from uuid import UUID

from django.db.models import BooleanField, Case, Prefetch, Q, QuerySet, When

from ringwear.market.models.disputes import Dispute
from ringwear.market.models.trades import Trade
from ringwear.market.selectors.trades import load_trade_overviews


def build_dispute_party_filter(user_id: UUID) -> Q:
    is_order_party = Q(order__buyer_id=user_id) | Q(order__seller_id=user_id)
    return is_order_party | Q(trade__proposer_id=user_id) | Q(trade__receiver_id=user_id)


def get_open_disputes(moderator_id: UUID) -> QuerySet[Dispute]:
    """Return the unsettled disputes, with `is_party` for those that moderator_id cannot settle."""
    is_party = Case(
        When(build_dispute_party_filter(moderator_id), then=True),
        default=False,
        output_field=BooleanField(),
    )
    return (
        Dispute.objects.filter(settled_at=None)
        .annotate(is_party=is_party)
        .select_related(
            "opener__avatar", "order__release", "order__buyer__avatar", "order__seller__avatar"
        )
        .prefetch_related("dispute_photos__media", "order__order_photos__media")
        .prefetch_related(Prefetch("trade", load_trade_overviews(Trade.objects.all())))
    )
