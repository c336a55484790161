from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.market.models.trades import (
    BINDING_TRADE_STATES,
    NEGOTIATING_TRADE_STATES,
    OPEN_TRADE_STATES,
    Trade,
    TradeItem,
    TradeRole,
)
from ringwear.market.selectors.deals import annotate_groups
from ringwear.market.selectors.field_paths import (
    list_field_names,
    list_rated_user_paths,
    list_valuation_paths,
)


def prefetch_items(terms_path: str) -> "Prefetch[str]":
    """Fetch in one query what TradeItemSerializer reads of the terms at terms_path."""
    items = TradeItem.objects.select_related("release__valuation").only(
        *list_field_names(TradeItem),
        "release__thumbnail_url",
        *list_valuation_paths("release__valuation"),
    )
    return Prefetch(f"{terms_path}__items", items)


def load_trade_overviews(trades: QuerySet[Trade]) -> QuerySet[Trade]:
    """Fetch with trades the rows that TradeOverviewSerializer reads."""
    return (
        trades.select_related("proposer__avatar", "receiver__avatar", "current_terms")
        .only(
            *list_field_names(Trade),
            *list_rated_user_paths("proposer"),
            *list_rated_user_paths("receiver"),
        )
        .prefetch_related(prefetch_items("current_terms"), "parties")
    )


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


def get_open_proposals(proposer_id: UUID, listing_id: UUID) -> QuerySet[Trade]:
    """Return the unaccepted open trade of proposer_id for listing_id. There is at most one."""
    return Trade.objects.filter(
        proposer_id=proposer_id, listing_id=listing_id, state__in=NEGOTIATING_TRADE_STATES
    )


def build_needs_action_filter(user_id: UUID) -> Q:
    as_proposer = Q(proposer_id=user_id, awaited_roles__contains=[TradeRole.PROPOSER])
    return as_proposer | Q(receiver_id=user_id, awaited_roles__contains=[TradeRole.RECEIVER])


def count_trades_needing_action(user_id: UUID) -> int:
    return get_visible_trades(user_id).filter(build_needs_action_filter(user_id)).count()


def get_grouped_trades(user_id: UUID) -> QuerySet[Trade]:
    return annotate_groups(
        get_visible_trades(user_id),
        needs_action=build_needs_action_filter(user_id),
        is_open=Q(state__in=OPEN_TRADE_STATES),
    )


def get_trade_details(user_id: UUID) -> QuerySet[Trade]:
    return load_trade_overviews(get_grouped_trades(user_id)).prefetch_related(
        "versions__message",
        prefetch_items("versions"),
        "ratings__rater__avatar",
        "dispute__dispute_photos__media",
    )
