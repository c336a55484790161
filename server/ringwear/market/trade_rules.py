"""The trade state machine: its transitions, its deadlines, and what each party may do."""

from datetime import timedelta
from typing import NamedTuple

from ringwear.market.models.trades import (
    BINDING_TRADE_STATES,
    NEGOTIATING_TRADE_STATES,
    OTHER_ROLES,
    Trade,
    TradeAction,
    TradeEventKind,
    TradeParty,
    TradeRole,
    TradeState,
)


class TradeTransition(NamedTuple):
    sources: tuple[TradeState, ...]
    # None leaves the state as it is.
    target: TradeState | None


ACCEPTED_ONLY = (TradeState.ACCEPTED,)
SHIPPING_STATES = (TradeState.ACCEPTED, TradeState.SHIPPED)
SHIPPED_ONLY = (TradeState.SHIPPED,)
DISPUTED_ONLY = (TradeState.DISPUTED,)

TRADE_TRANSITIONS = {
    TradeEventKind.PROPOSED: TradeTransition((TradeState.PROPOSED,), None),
    TradeEventKind.COUNTERED: TradeTransition(NEGOTIATING_TRADE_STATES, TradeState.COUNTERED),
    TradeEventKind.ACCEPTED: TradeTransition(NEGOTIATING_TRADE_STATES, TradeState.ACCEPTED),
    TradeEventKind.DECLINED: TradeTransition(NEGOTIATING_TRADE_STATES, TradeState.DECLINED),
    TradeEventKind.WITHDRAWN: TradeTransition(NEGOTIATING_TRADE_STATES, TradeState.CANCELLED),
    TradeEventKind.SUPERSEDED: TradeTransition(NEGOTIATING_TRADE_STATES, TradeState.CANCELLED),
    TradeEventKind.PROPOSAL_EXPIRED: TradeTransition(
        NEGOTIATING_TRADE_STATES, TradeState.CANCELLED
    ),
    TradeEventKind.ADDRESS_SET: TradeTransition(SHIPPING_STATES, None),
    TradeEventKind.PAID: TradeTransition(ACCEPTED_ONLY, None),
    TradeEventKind.CANCELLED: TradeTransition(ACCEPTED_ONLY, TradeState.CANCELLED),
    TradeEventKind.PAYMENT_EXPIRED: TradeTransition(ACCEPTED_ONLY, TradeState.CANCELLED),
    TradeEventKind.SHIPPING_EXPIRED: TradeTransition(ACCEPTED_ONLY, TradeState.CANCELLED),
    TradeEventKind.SHIPPED: TradeTransition(SHIPPING_STATES, TradeState.SHIPPED),
    TradeEventKind.RECEIVED: TradeTransition(SHIPPED_ONLY, None),
    TradeEventKind.COMPLETED: TradeTransition(SHIPPED_ONLY, TradeState.COMPLETED),
    TradeEventKind.DISPUTED: TradeTransition(SHIPPED_ONLY, TradeState.DISPUTED),
    TradeEventKind.SETTLED_AS_COMPLETED: TradeTransition(DISPUTED_ONLY, TradeState.COMPLETED),
    TradeEventKind.SETTLED_AS_CANCELLED: TradeTransition(DISPUTED_ONLY, TradeState.CANCELLED),
    TradeEventKind.LATE_PAYMENT_REFUNDED: TradeTransition((TradeState.CANCELLED,), None),
}

TRADE_TIMEOUT = timedelta(days=7)
EXPIRING_STATES = (*NEGOTIATING_TRADE_STATES, TradeState.ACCEPTED)
# Each of these gives the next step a full TRADE_TIMEOUT.
DEADLINE_RESTARTING_EVENTS = (
    TradeEventKind.PROPOSED,
    TradeEventKind.COUNTERED,
    TradeEventKind.ACCEPTED,
    TradeEventKind.PAID,
)
MAX_VERSION_COUNT = 20


def get_parties(trade: Trade, role: str) -> tuple[TradeParty, TradeParty]:
    """Return the party in role and the other party of a trade in BINDING_TRADE_STATES."""
    parties = {party.role: party for party in trade.parties.all()}
    return parties[role], parties[OTHER_ROLES[role]]


def is_ready_to_ship(trade: Trade) -> bool:
    """Return whether the top-up is paid and both parties have given an address."""
    return not trade.is_awaiting_payment and all(party.address for party in trade.parties.all())


def is_trade_ratable(trade: Trade) -> bool:
    """Return whether trade is completed, or was cancelled by settling a dispute."""
    is_settled = trade.state == TradeState.CANCELLED and hasattr(trade, "dispute")
    has_both_parties = bool(trade.proposer_id and trade.receiver_id)
    return has_both_parties and (trade.state == TradeState.COMPLETED or is_settled)


def get_trade_actions(trade: Trade, role: str) -> list[TradeAction]:
    """Return what the party in role may do now."""
    if trade.state in NEGOTIATING_TRADE_STATES:
        return get_negotiation_actions(trade, role)
    if trade.state in SHIPPING_STATES:
        return get_shipping_actions(trade, role)
    if not is_trade_ratable(trade):
        return []
    has_rated = any(rating.rater_id == trade.get_user_id(role) for rating in trade.ratings.all())
    return [] if has_rated else [TradeAction.RATE]


def get_negotiation_actions(trade: Trade, role: str) -> list[TradeAction]:
    if role == trade.terms.author_role:
        return [TradeAction.WITHDRAW]
    if trade.terms.version >= MAX_VERSION_COUNT:
        return [TradeAction.ACCEPT, TradeAction.DECLINE]
    return [TradeAction.ACCEPT, TradeAction.COUNTER, TradeAction.DECLINE]


def get_shipping_actions(trade: Trade, role: str) -> list[TradeAction]:
    party, other_party = get_parties(trade, role)
    conditions = {
        TradeAction.SET_ADDRESS: not other_party.shipped_at,
        TradeAction.PAY: trade.is_awaiting_payment and trade.terms.top_up_payer == role,
        TradeAction.SHIP: is_ready_to_ship(trade) and not party.shipped_at,
        TradeAction.CONFIRM_RECEIVED: other_party.shipped_at and not party.received_at,
        TradeAction.CANCEL: trade.state == TradeState.ACCEPTED,
        TradeAction.DISPUTE: trade.state == TradeState.SHIPPED,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def get_required_action(trade: Trade, role: str) -> TradeAction | None:
    """Return the action of the party in role without which trade cannot go on."""
    if trade.state in NEGOTIATING_TRADE_STATES:
        return None if role == trade.terms.author_role else TradeAction.ACCEPT
    if trade.state not in SHIPPING_STATES:
        return None
    party, other_party = get_parties(trade, role)
    if not party.address:
        return TradeAction.SET_ADDRESS
    actions = get_shipping_actions(trade, role)
    for action in (TradeAction.PAY, TradeAction.SHIP):
        if action in actions:
            return action
    is_last_step = TradeAction.CONFIRM_RECEIVED in actions and other_party.received_at
    return TradeAction.CONFIRM_RECEIVED if is_last_step else None


def get_awaited_roles(trade: Trade) -> list[str]:
    return [role for role in TradeRole.values if get_required_action(trade, role)]


def get_visible_trade_address(
    trade: Trade, *, owner_role: str, viewer_role: str
) -> dict[str, str] | None:
    """Return an address to its owner, and to the other party from readiness until receipt."""
    if trade.state not in BINDING_TRADE_STATES:
        return None
    owner, _ = get_parties(trade, owner_role)
    is_needed = is_ready_to_ship(trade) and not owner.received_at
    return owner.address if owner_role == viewer_role or is_needed else None
