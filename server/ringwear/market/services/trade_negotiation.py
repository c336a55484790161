"""From a listing to an accepted trade."""

from typing import cast
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from ringwear.collection.services.versions import lock_collections
from ringwear.common.errors import IdConflictError
from ringwear.market.errors.trades import (
    ListingNotForTradeError,
    TradeAlreadyProposedError,
    TradeRecordChangedError,
    TradeVersionError,
    TradingWithSelfError,
)
from ringwear.market.models.trades import (
    NEGOTIATING_TRADE_STATES,
    Trade,
    TradeAction,
    TradeEventKind,
    TradeItem,
    TradeParty,
    TradeRole,
    TradeTerms,
)
from ringwear.market.revisions import calculate_revision
from ringwear.market.selectors.listings import get_visible_listings
from ringwear.market.selectors.trade_records import get_tradable_listings
from ringwear.market.selectors.trades import get_open_proposals
from ringwear.market.services.reservations import reserve_records
from ringwear.market.services.subject_ids import claim_subject_id
from ringwear.market.services.trade_states import (
    apply_trade_event,
    lock_trade_as_party,
    lock_trade_for_action,
    require_action,
)
from ringwear.market.services.trade_terms import TermsDraft, add_terms
from ringwear.payments.provider import require_payment_provider


def propose_trade(*, proposer_id: UUID, listing_id: UUID, draft: TermsDraft) -> None:
    """Create the trade whose id, like that of its first version, is draft.id."""
    listing = get_object_or_404(get_visible_listings(proposer_id), id=listing_id)
    if listing.seller_id == proposer_id:
        raise TradingWithSelfError
    if listing.record_id not in draft.requested_record_ids:
        raise ValidationError({"requested_record_ids": ["The listing's record is missing."]})
    with lock_collections(proposer_id, listing.seller_id):
        if is_repeated_draft(draft, trade_id=draft.id, author_id=proposer_id):
            return
        claim_subject_id(draft.id)
        if not get_tradable_listings(listing.seller_id).contains(listing):
            raise ListingNotForTradeError
        if get_open_proposals(proposer_id, listing_id).exists():
            raise TradeAlreadyProposedError
        trade = Trade.objects.create(
            id=draft.id, proposer_id=proposer_id, receiver_id=listing.seller_id, listing=listing
        )
        add_terms(trade, TradeRole.PROPOSER, draft)
        apply_trade_event(trade, TradeEventKind.PROPOSED, TradeRole.PROPOSER)


def counter_trade(*, trade_id: UUID, user_id: UUID, version: int, draft: TermsDraft) -> None:
    """Replace the terms at version with draft."""
    with lock_trade_as_party(trade_id=trade_id, user_id=user_id) as (trade, _, role):
        if is_repeated_draft(draft, trade_id=trade_id, author_id=user_id):
            return
        require_action(trade, role, TradeAction.COUNTER)
        require_version(trade, version)
        add_terms(trade, role, draft)
        apply_trade_event(trade, TradeEventKind.COUNTERED, role)


def accept_trade(*, trade_id: UUID, user_id: UUID, version: int) -> None:
    """Reserve every record of the terms at version, or none, and close competing proposals."""
    lock = lock_trade_for_action(TradeAction.ACCEPT, trade_id=trade_id, user_id=user_id)
    with lock as (trade, counters, role):
        require_version(trade, version)
        if trade.terms.cash_top_up:
            require_payment_provider()
        records = reserve_records(counters, trade.terms.record_ids)
        revisions = {item.record_id: calculate_revision(item) for item in trade.terms.items.all()}
        if any(calculate_revision(record) != revisions[record.id] for record in records):
            raise TradeRecordChangedError
        TradeParty.objects.bulk_create(
            TradeParty(trade=trade, role=name, user_id=cast(UUID, trade.get_user_id(name)))
            for name in TradeRole
        )
        trade.accepted_at = timezone.now()
        apply_trade_event(trade, TradeEventKind.ACCEPTED, role)
        close_competing_proposals(trade)


def decline_trade(*, trade_id: UUID, user_id: UUID) -> None:
    with lock_trade_for_action(TradeAction.DECLINE, trade_id=trade_id, user_id=user_id) as locked:
        apply_trade_event(locked.trade, TradeEventKind.DECLINED, locked.role)


def withdraw_trade(*, trade_id: UUID, user_id: UUID) -> None:
    with lock_trade_for_action(TradeAction.WITHDRAW, trade_id=trade_id, user_id=user_id) as locked:
        apply_trade_event(locked.trade, TradeEventKind.WITHDRAWN, locked.role)


def close_competing_proposals(trade: Trade) -> None:
    """Cancel each proposal whose current terms name a record of trade.

    Such a proposal shares a party with trade, so the locked collections keep its terms fixed.
    """
    items = TradeItem.objects.filter(record_id__in=trade.terms.record_ids)
    proposals = Trade.objects.filter(
        state__in=NEGOTIATING_TRADE_STATES, current_terms__in=items.values("terms")
    )
    for proposal in proposals.order_by("id").select_for_update():
        apply_trade_event(proposal, TradeEventKind.SUPERSEDED)


def require_version(trade: Trade, version: int) -> None:
    if version != trade.terms.version:
        raise TradeVersionError


def is_repeated_draft(draft: TermsDraft, *, trade_id: UUID, author_id: UUID) -> bool:
    """Return whether author_id already sent draft. Raise IdConflictError if its id is taken."""
    terms = TradeTerms.objects.filter(id=draft.id).select_related("trade").first()
    if terms is None:
        return False
    if terms.trade_id != trade_id or terms.trade.get_user_id(terms.author_role) != author_id:
        raise IdConflictError
    return True
