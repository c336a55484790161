"""Prices that match the fake Discogs, community sales, and the history that leads up to them."""

from bisect import bisect_right
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise
from math import ceil
from random import Random
from uuid import uuid4

from django.conf import settings
from django.db.models import F
from django.utils import timezone

from dev.fake_discogs.catalog.releases import generate_release
from dev.fake_discogs.payloads import build_price_suggestions
from ringwear.accounts.models import User
from ringwear.collection.selectors import get_owned_records
from ringwear.common.money import round_to_cents
from ringwear.valuations.changes import RecordChange, RecordState, calculate_snapshot_amounts
from ringwear.valuations.models import (
    GRADES,
    FetchKind,
    PendingFetch,
    PriceChange,
    RecordBaseline,
    Sale,
    SnapshotBaseline,
    Valuation,
    ValueSnapshot,
)
from ringwear.valuations.rules import Prices
from ringwear.valuations.selectors.collection_value import (
    get_collection_value,
    get_records_with_value,
)
from ringwear.valuations.services.prices import (
    NO_PRICES,
    NO_SALE_COUNTS,
    SUGGESTION_LIFETIME,
    update_valuation,
)

COMMUNITY_SHARE = Decimal("0.25")
PENDING_RELEASE_COUNT = 2
# One record in this many was added without a grade and graded later.
LATE_GRADE_INTERVAL = 25
LATE_GRADE_DELAY = timedelta(days=45)


@dataclass
class PriceHistory:
    """prices[index] applies from dates[index]. Both are oldest first."""

    dates: list[date]
    prices: list[Prices]

    def get_value(self, day: date, grade: str) -> int | None:
        price = self.prices[bisect_right(self.dates, day) - 1][GRADES.index(grade)]
        return None if price is None else int(price * 100)


def seed_data(user: User) -> None:
    random = Random("valuations")
    records = get_owned_records(user.id).order_by("created_at")
    records.update(release_assigned_at=F("created_at"))
    # The oldest copy of each release is assigned last.
    added_dates = {
        record.release_id: record.created_at.date()
        for record in records.reverse()
        if record.release_id
    }
    release_ids = list(added_dates)

    for release_id in release_ids[-PENDING_RELEASE_COUNT:]:
        postpone_pricing(user, release_id)
    Valuation.objects.bulk_create(map(build_valuation, release_ids[:-PENDING_RELEASE_COUNT]))
    record_community_sales(user, random)

    valuations = Valuation.objects.filter(release_id__in=release_ids).order_by("release_id")
    histories = {
        release_id: generate_price_history(prices, added_dates[release_id], random)
        for release_id, prices in valuations.values_list("release_id", "prices")
        if prices != NO_PRICES
    }
    replace_price_changes(histories)
    create_snapshots(user, histories)


def postpone_pricing(user: User, release_id: int) -> None:
    """Leave release_id pending for a day, or until its record is opened."""
    due_at = timezone.now() + timedelta(days=1)
    PendingFetch.objects.create(
        owner=user, release_id=release_id, kind=FetchKind.PRICES, due_at=due_at
    )


def round_price(price: float) -> Decimal:
    return round_to_cents(Decimal(str(price)))


def build_valuation(release_id: int) -> Valuation:
    suggestions = build_price_suggestions(generate_release(release_id).near_mint_price)
    prices: Prices = [round_price(suggestion["value"]) for suggestion in suggestions.values()]
    now = timezone.now()
    return Valuation(
        release_id=release_id,
        currency=settings.CURRENCY_CODE,
        prices=prices or NO_PRICES,
        sale_counts=NO_SALE_COUNTS,
        updated_at=now,
        prices_changed_at=now,
        suggested_prices=prices or NO_PRICES,
        suggestions_fetched_at=now,
        refresh_due_at=now + SUGGESTION_LIFETIME,
    )


def record_community_sales(user: User, random: Random) -> None:
    """Give two in three records a median, newest first, until they make up COMMUNITY_SHARE."""
    remaining_value = get_collection_value(user.id)["total_value"] * COMMUNITY_SHARE
    records = get_records_with_value(user.id).filter(value__isnull=False).order_by("-created_at")
    sales = []
    for index, record in enumerate(records):
        if remaining_value > 0 and index % 3 != 2:
            remaining_value -= record.value
            sales += [
                Sale(
                    order_id=uuid4(),
                    release_id=record.release_id,
                    media_grade=record.media_grade,
                    price=round_price(ceil(float(record.value) * random.uniform(0.86, 1.12))),
                    currency=settings.CURRENCY_CODE,
                    completed_at=timezone.now() - timedelta(days=random.uniform(1, 80)),
                )
                for _ in range(random.randint(3, 8))
            ]
    Sale.objects.bulk_create(sales)
    for release_id in {sale.release_id for sale in sales}:
        update_valuation(release_id)


def generate_price_history(prices: Prices, first_date: date, random: Random) -> PriceHistory:
    """Walk back from the current prices in steps of a few weeks, with a slight upward trend."""
    history = PriceHistory([], [])
    day = timezone.localdate() - timedelta(days=random.randint(0, 50))
    factor = 1.0
    while not history.dates or history.dates[0] > first_date:
        history.dates.insert(0, day)
        history.prices.insert(0, [price and round_price(float(price) * factor) for price in prices])
        # Prices move together, in waves of about five months.
        market_trend = 0.022 if day.toordinal() % 150 < 105 else -0.02
        factor /= 1 + random.gauss(market_trend, 0.045)
        day -= timedelta(days=random.randint(20, 70))
    return history


def replace_price_changes(histories: dict[int, PriceHistory]) -> None:
    """Also delete the changes that recording the sales has dated today."""
    PriceChange.objects.filter(release_id__in=histories).delete()
    PriceChange.objects.bulk_create(
        PriceChange(
            release_id=release_id,
            date=day,
            currency=settings.CURRENCY_CODE,
            previous_prices=previous_prices,
            prices=prices,
        )
        for release_id, history in histories.items()
        for day, (previous_prices, prices) in zip(
            history.dates[1:], pairwise(history.prices), strict=True
        )
    )


def create_snapshots(user: User, histories: dict[int, PriceHistory]) -> None:
    records = list(get_records_with_value(user.id).order_by("created_at"))
    first_date, today = records[0].created_at.date(), timezone.localdate()
    snapshots = []
    total_value = Decimal(0)
    states: dict[str, RecordState] = {}
    for day in map(date.fromordinal, range(first_date.toordinal(), today.toordinal())):
        changes = []
        for index, record in enumerate(records):
            added_on = record.created_at.date()
            if added_on > day:
                break
            is_graded_late = index % LATE_GRADE_INTERVAL == LATE_GRADE_INTERVAL - 1
            is_ungraded = is_graded_late and day < added_on + LATE_GRADE_DELAY
            grade = None if is_ungraded else record.media_grade
            history = histories.get(record.release_id)
            value = history.get_value(day, grade) if history and grade else None
            state = RecordState(record.release_id, grade, value)
            record_id = str(record.id)
            changes.append(RecordChange(record_id, states.get(record_id), state))
            states[record_id] = state
        amounts = calculate_snapshot_amounts(total_value, changes)
        snapshots.append(
            ValueSnapshot(owner=user, date=day, currency=settings.CURRENCY_CODE, **amounts)
        )
        total_value = amounts["total_value"]
    ValueSnapshot.objects.bulk_create(snapshots)
    RecordBaseline.objects.bulk_create(
        RecordBaseline(record_id=record_id, **state._asdict())
        for record_id, state in states.items()
    )
    # Version 0 makes today's history compare every record, including those added today.
    SnapshotBaseline.objects.create(
        owner=user,
        currency=settings.CURRENCY_CODE,
        total_value=total_value,
        version=0,
        read_at=timezone.now(),
    )
