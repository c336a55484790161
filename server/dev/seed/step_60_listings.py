"""Listings by the community, and a few by the test login."""

import uuid
from datetime import timedelta
from decimal import Decimal
from random import Random

from django.utils import timezone

from dev.fake_discogs.catalog.albums import FEATURED_ALBUMS
from dev.listing_photos import draw_listing_photos
from dev.seed.helpers import (
    upload_image,
)
from ringwear.accounts.models import User
from ringwear.collection.models import MarketState, Record
from ringwear.collection.selectors import get_owned_records
from ringwear.market.models.listings import Listing, ListingKind
from ringwear.market.services.listings import create_listing, withdraw_listing
from ringwear.valuations.models import GRADES, Valuation

SELLER_COUNTRIES = {
    "theo_digs": "NL",
    "ines_45": "PT",
    "kenji_kissa": "JP",
    "dubplate_dee": "GB",
    "amara_grooves": "GB",
    "sam_deadwax": "US",
    "noor_ambient": "DE",
    "felix_breaks": "DE",
    "priya_presses": "CA",
    "bruno_bossa": "BR",
}
FEATURED_SELLER_HANDLES = ["theo_digs", "ines_45"]
FEATURED_LISTING_COUNT = 8
LISTINGS_PER_SELLER = 3
OWN_LISTING_COUNT = 4
DEFAULT_VALUE = Decimal(24)
CLEAN_COPY_NOTES = [
    "Played twice, then filed. Comes with the printed inner.",
    "Glossy and quiet. Stored upright in an outer sleeve since the day I bought it.",
    "My spare copy. Cleaned ultrasonically and in a new anti-static inner.",
]
PLAYED_COPY_NOTES = [
    "A few hairlines under strong light and a soft tick in the lead-in of side B.",
    "Play-graded on both sides. Some crackle between tracks, never over the music.",
    "Ring wear on the front and a previous owner's initials on the back. No skips.",
]


def seed_data(user: User) -> None:
    random = Random("listings")
    sellers = User.objects.in_bulk(SELLER_COUNTRIES, field_name="handle")
    records = choose_records(user, OWN_LISTING_COUNT, random)
    for handle in SELLER_COUNTRIES:
        records += choose_records(sellers[handle], LISTINGS_PER_SELLER, random)
    random.shuffle(records)
    for index, master_id in enumerate(list(FEATURED_ALBUMS)[:FEATURED_LISTING_COUNT]):
        seller = sellers[FEATURED_SELLER_HANDLES[index % len(FEATURED_SELLER_HANDLES)]]
        copies = get_owned_records(seller.id).filter(release__master_id=master_id)
        records.insert(0, copies.earliest("release_id"))
    for index, record in enumerate(records):
        listing = create_seed_listing(record, random)
        listing.created_at = timezone.now() - timedelta(hours=1 + 7 * index)
        listing.save()
    withdraw_listing(listing_id=Listing.objects.filter(seller=user).earliest("created_at").id)


def choose_records(owner: User, count: int, random: Random) -> list[Record]:
    records = (
        get_owned_records(owner.id)
        .filter(
            market_state=MarketState.NONE,
            media_grade__isnull=False,
            release__master_id__isnull=False,
        )
        .exclude(release__master_id__in=FEATURED_ALBUMS)
    )
    return random.sample(list(records.order_by("release_id", "created_at")), count)


def create_seed_listing(
    record: Record, random: Random, *, kind: str | None = None, price: Decimal | None = None
) -> Listing:
    """List record, which has a release and a media grade, with drawn photos."""
    sleeve_grade = record.sleeve_grade or str(record.media_grade)
    notes = CLEAN_COPY_NOTES if record.media_grade in GRADES[:2] else PLAYED_COPY_NOTES
    listing_id = uuid.uuid4()
    create_listing(
        seller_id=record.owner_id,
        listing_id=listing_id,
        record_id=record.id,
        terms={
            "kind": kind or random.choices(ListingKind.values, weights=[5, 1, 4])[0],
            "price": price or choose_price(record, random),
            "shipping_price": Decimal(random.choice(["0.00", "4.50", "5.00", "6.00", "9.00"])),
            "country": SELLER_COUNTRIES.get(str(record.owner.handle), "US"),
            "condition_notes": random.choice(notes),
            "sleeve_grade": sleeve_grade,
            "photo_ids": create_photos(record, sleeve_grade, random),
        },
    )
    return Listing.objects.get(id=listing_id)


def choose_price(record: Record, random: Random) -> Decimal:
    valuation = Valuation.objects.filter(release__records=record).first()
    value = valuation.prices[GRADES.index(str(record.media_grade))] if valuation else None
    return Decimal(max(5, round(float(value or DEFAULT_VALUE) * random.uniform(0.8, 1.15))))


def create_photos(record: Record, sleeve_grade: str, random: Random) -> list[uuid.UUID]:
    if record.release is None or record.release.master_id is None:
        raise ValueError("record needs a release with a master_id, whose cover the photos show.")
    images = draw_listing_photos(
        master_id=record.release.master_id,
        variant=record.variant,
        sleeve_grade=sleeve_grade,
        table_seed=str(record.owner.handle),
        random=random,
    )
    return [upload_image(record.owner_id, image) for image in images[: random.choice([2, 3])]]
