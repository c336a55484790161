from uuid import UUID

from django.db.models import Q, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.market.models.trades import BINDING_TRADE_STATES, OPEN_TRADE_STATES, Trade, TradeRole
from ringwear.market.selectors.groups import annotate_groups

# The rows that TradeOverviewSerializer reads.
TRADE_OVERVIEW_PREFETCHES = [
    "proposer__avatar",
    "receiver__avatar",
    "current_terms__items__release__valuation",
    "parties",
]


def get_own_trades(user_id: UUID) -> QuerySet[Trade]:
    return Trade.objects.filter(Q(proposer_id=user_id) | Q(receiver_id=user_id))


def get_visible_trades(user_id: UUID) -> QuerySet[Trade]:
    """Return the trades of user_id. A block, suspension or deletion hides only unaccepted ones."""
    hidden_ids = get_hidden_user_ids(user_id)
    has_visible_parties = Q(proposer__isnull=False, receiver__isnull=False) & ~(
        Q(proposer_id__in=hidden_ids) | Q(receiver_id__in=hidden_ids)
    )
    return get_own_trades(user_id).filter(Q(accepted_at__isnull=False) | has_visible_parties)


def get_binding_trades(user_id: UUID) -> QuerySet[Trade]:
    """Return the trades that user_id has accepted or had accepted, and that are not closed."""
    return get_own_trades(user_id).filter(state__in=BINDING_TRADE_STATES)


def build_awaited_filter(user_id: UUID) -> Q:
    as_proposer = Q(proposer_id=user_id, awaited_roles__contains=[TradeRole.PROPOSER])
    return as_proposer | Q(receiver_id=user_id, awaited_roles__contains=[TradeRole.RECEIVER])


def count_awaited_trades(user_id: UUID) -> int:
    return get_visible_trades(user_id).filter(build_awaited_filter(user_id)).count()


def get_grouped_trades(user_id: UUID) -> QuerySet[Trade]:
    trades = annotate_groups(
        get_visible_trades(user_id),
        needs_action=build_awaited_filter(user_id),
        is_open=Q(state__in=OPEN_TRADE_STATES),
    )
    return trades.select_related(
        "proposer__avatar", "receiver__avatar", "current_terms"
    ).prefetch_related(*TRADE_OVERVIEW_PREFETCHES)


def get_trade_details(user_id: UUID) -> QuerySet[Trade]:
    return (
        get_grouped_trades(user_id)
        .select_related("dispute__opener__avatar")
        .prefetch_related(
            "events",
            "versions__message",
            "versions__items__release__valuation",
            "ratings__rater__avatar",
            "dispute__dispute_photos__media",
        )
    )
