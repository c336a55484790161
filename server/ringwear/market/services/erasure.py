from uuid import UUID

from django.db.models import Q

from ringwear.market.models.disputes import Dispute
from ringwear.market.models.trades import TradeParty
from ringwear.market.selectors.orders import get_visible_orders
from ringwear.market.selectors.trades import get_own_trades
from ringwear.market.services.ratings import delete_given_ratings
from ringwear.notifications.services import delete_notifications


def erase_market_activity(user_id: UUID) -> None:
    """Delete the proposals and ratings of user_id, and anonymize their orders and trades.

    The caller holds the collection lock of user_id, who has no open order or binding trade.
    """
    orders = get_visible_orders(user_id)
    trades = get_own_trades(user_id)
    proposals = trades.filter(accepted_at=None)
    delete_notifications(target_ids=proposals.values_list("id", flat=True))
    proposals.delete()
    # A tracking number reveals both ends of a parcel, whoever entered it.
    orders.update(tracking="")
    TradeParty.objects.filter(trade__in=trades).update(tracking="")
    orders.filter(seller_id=user_id).update(condition_notes="")
    # A moderator's note addresses both parties and may name either.
    Dispute.objects.filter(Q(order__in=orders) | Q(trade__in=trades)).update(settlement_note="")
    delete_given_ratings(user_id)
