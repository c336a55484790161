"""What the market may do to a record. A caller holds the lock of each counter that it passes."""

from decimal import Decimal
from uuid import UUID

from ringwear.collection.models import (
    DESCRIPTION_FIELD_NAMES,
    MarketState,
    Record,
    RecordSource,
    SyncCounter,
)
from ringwear.collection.services.records import add_purchase_currency, save_tombstones
from ringwear.collection.services.versions import Counters, save_rows


def set_market_state(counter: SyncCounter, record: Record, state: MarketState) -> None:
    record.market_state = state
    save_rows(counter, [record])


def move_record(
    counters: Counters, record: Record, *, new_owner_id: UUID, purchase_price: Decimal | None
) -> Record:
    """Archive record, and return a new row of new_owner_id with only its pressing and grades."""
    fields = {name: getattr(record, name) for name in DESCRIPTION_FIELD_NAMES}
    new_record = Record(
        owner_id=new_owner_id,
        source=RecordSource.SEARCH if record.release_id else RecordSource.MANUAL,
        **add_purchase_currency({**fields, "purchase_price": purchase_price}),
    )
    record.market_state = MarketState.NONE
    save_tombstones(counters[record.owner_id], [record])
    save_rows(counters[new_owner_id], [new_record])
    return new_record
