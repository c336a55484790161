"""412 records, added over three years, whose releases match the fake Discogs."""

from datetime import timedelta
from decimal import Decimal
from random import Random

from django.conf import settings
from django.utils import timezone

from dev.addresses import FAKE_SERVICES_URL
from dev.fake_discogs.accounts import choose_one_pressing_per_album
from dev.fake_discogs.catalog.releases import generate_release
from dev.fake_discogs.payloads import build_release_payload
from ringwear.accounts.models import User
from ringwear.catalog.discogs.mapping import parse_release_details
from ringwear.catalog.models import PRESSING_FIELD_NAMES, Release
from ringwear.collection.models import Record, RecordSource
from ringwear.collection.services.versions import lock_collection, save_rows
from ringwear.common.grades import MediaGrade
from ringwear.imports.services.duplicates import get_pressing_key

RELEASE_COUNT = 400
SECOND_COPY_COUNT = 8
COLLECTING_PERIOD = timedelta(days=3 * 365)
GRADE_WEIGHTS = [7, 38, 36, 14, 3, 1.5, 0.3, 0.2]
# The media grades of the most recently added records, the featured albums, newest first.
FEATURED_GRADES = ["NM", "VG+", "VG+", "M", "NM", "M", "VG", "VG+", "NM", "VG", "VG+", "NM"]
NOTES = [
    "Original inner sleeve and insert.",
    "Light ring wear on the front, spine fully legible.",
    "Found in a charity shop in Leeds.",
    "Faint tick for the first minute of side B.",
    "Dad's copy. Never selling this one.",
    "Still in shrink, with the hype sticker.",
    "Signed on the back after the show.",
    "Cleaned in March. Dead quiet now.",
    "Previous owner's name in pen on the label.",
    "Traded two duplicates for it at the record fair.",
]
MANUAL_RECORDS: list[dict[str, object]] = [
    {
        "artist": "St. Brendan's School Big Band",
        "title": "Spring Concert 1974",
        "label": "Private pressing",
        "year": 1974,
        "genres": ["Jazz"],
        "notes": "One of 200. Aunt Ro is on second trombone.",
    },
    {
        "artist": "Unknown Artist",
        "title": "White Label Edits",
        "variant": "Hand-stamped",
        "genres": ["Electronic"],
    },
    {"artist": "The Attic Lights", "title": "Demo Acetate", "year": 1968, "genres": ["Rock"]},
    {
        "artist": "Noor Haddad",
        "title": "Kitchen Sessions",
        "variant": "Clear lathe cut",
        "year": 2022,
        "genres": ["Folk, World, & Country"],
    },
]


def seed_data(user: User) -> None:
    random = Random("collection")
    releases = create_releases(choose_one_pressing_per_album(RELEASE_COUNT, random))
    featured_count = len(FEATURED_GRADES)
    older_releases, featured_releases = releases[:-featured_count], releases[-featured_count:]
    older_releases += random.sample(older_releases, SECOND_COPY_COUNT)

    records = [build_record(release, choose_grade(random), random) for release in older_releases]
    records += [
        Record(source=RecordSource.MANUAL, media_grade=choose_grade(random), **fields)
        for fields in MANUAL_RECORDS
    ]
    random.shuffle(records)
    records += [
        build_record(release, grade, random)
        for release, grade in zip(featured_releases, reversed(FEATURED_GRADES), strict=True)
    ]

    ages = sorted((COLLECTING_PERIOD * random.random() for _ in records), reverse=True)
    now = timezone.now()
    for record, age in zip(records, ages, strict=True):
        record.owner = user
        record.created_at = now - age
    with lock_collection(user.id) as counter:
        save_rows(counter, records)


def create_releases(release_ids: list[int]) -> list[Release]:
    releases = [
        parse_release_details(
            build_release_payload(generate_release(release_id), FAKE_SERVICES_URL)
        )
        for release_id in release_ids
    ]
    for release in releases:
        release.details_fetched_at = timezone.now()
    return Release.objects.bulk_create(releases, ignore_conflicts=True)


def choose_grade(random: Random) -> str | None:
    is_ungraded = random.random() < 0.015
    return None if is_ungraded else random.choices(MediaGrade.values, GRADE_WEIGHTS)[0]


def choose_sleeve_grade(media_grade: str | None, random: Random) -> str | None:
    """Return media_grade or the grade below it."""
    if media_grade is None:
        return None
    index = MediaGrade.values.index(media_grade)
    return random.choice(MediaGrade.values[index : index + 2])


def choose_shelf_location(release: Release) -> str:
    if '7"' in release.format:
        return "Singles box"
    shelves = {"Jazz": "Living room A", "Funk / Soul": "Living room B", "Electronic": "Studio"}
    return shelves.get(release.genres[0], "Hallway")


def build_record(release: Release, media_grade: str | None, random: Random) -> Record:
    is_imported = random.random() < 0.8
    record = Record(
        **{name: getattr(release, name) for name in PRESSING_FIELD_NAMES},
        release=release,
        source=RecordSource.IMPORT if is_imported else RecordSource.SEARCH,
        imported_pressing_key=get_pressing_key({"release_id": release.id}) if is_imported else "",
        media_grade=media_grade,
        sleeve_grade=choose_sleeve_grade(media_grade, random),
        notes=random.choice(NOTES) if random.random() < 0.15 else "",
        shelf_location=choose_shelf_location(release) if random.random() < 0.85 else "",
    )
    near_mint_price = generate_release(release.id).near_mint_price
    if near_mint_price and random.random() < 0.6:
        record.purchase_price = Decimal(max(2, round(near_mint_price * random.uniform(0.3, 0.9))))
        record.purchase_currency = settings.CURRENCY_CODE
    return record
