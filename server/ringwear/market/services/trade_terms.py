from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import cast
from uuid import UUID

from django.conf import settings

from ringwear.market.errors.trades import TradeRecordChangedError, TradeRecordUnavailableError
from ringwear.market.models.trades import Trade, TradeItem, TradeMessage, TradeRole, TradeTerms
from ringwear.market.revisions import calculate_revision, get_description
from ringwear.market.selectors.trade_records import get_tradable_records
from ringwear.payments.provider import require_payment_provider


@dataclass(frozen=True)
class TermsDraft:
    """The fields of TradeTermsInputSerializer. Offered records are always the proposer's."""

    id: UUID
    offered_record_ids: Sequence[UUID]
    requested_record_ids: Sequence[UUID]
    cash_top_up: Decimal = Decimal(0)
    top_up_payer: TradeRole | None = None
    message: str = ""
    # By record id as a string.
    expected_revisions: Mapping[str, str] = field(default_factory=dict)


def add_terms(trade: Trade, author_role: TradeRole, draft: TermsDraft) -> None:
    """Write draft as the next version of a locked trade. The caller saves trade."""
    if draft.cash_top_up:
        require_payment_provider()
    author_id = cast(UUID, trade.get_user_id(author_role))
    terms = TradeTerms(
        id=draft.id,
        trade=trade,
        version=trade.versions.count() + 1,
        author_role=author_role,
        cash_top_up=draft.cash_top_up,
        top_up_payer=draft.top_up_payer,
        currency=settings.CURRENCY_CODE,
    )
    items = [
        *build_items(terms, author_id, TradeRole.PROPOSER, draft.offered_record_ids),
        *build_items(terms, author_id, TradeRole.RECEIVER, draft.requested_record_ids),
    ]
    for item in items:
        expected_revision = draft.expected_revisions.get(str(item.record_id))
        if expected_revision not in (None, calculate_revision(item)):
            raise TradeRecordChangedError
    terms.save(force_insert=True)
    TradeItem.objects.bulk_create(items)
    if draft.message:
        TradeMessage.objects.create(terms=terms, author_id=author_id, text=draft.message)
    trade.current_terms = terms


def build_items(
    terms: TradeTerms, author_id: UUID, owner_role: TradeRole, record_ids: Sequence[UUID]
) -> list[TradeItem]:
    """Copy the descriptions of record_ids. A private record is refused like an unknown one."""
    owner_id = cast(UUID, terms.trade.get_user_id(owner_role))
    records = get_tradable_records(viewer_id=author_id, owner_id=owner_id, trade=terms.trade)
    records_by_id = records.in_bulk(record_ids)
    if len(records_by_id) != len(record_ids):
        raise TradeRecordUnavailableError
    return [
        TradeItem(
            terms=terms,
            owner_role=owner_role,
            record_id=record_id,
            **get_description(records_by_id[record_id]),
        )
        for record_id in record_ids
    ]
