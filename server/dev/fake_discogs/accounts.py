"""The built-in Discogs accounts and their collections."""

import json
from dataclasses import dataclass, field
from datetime import datetime, timedelta, timezone
from functools import cache
from pathlib import Path
from random import Random

from dev.fake_discogs.catalog.albums import CATALOG_MASTER_IDS, FEATURED_ALBUMS
from dev.fake_discogs.catalog.releases import Pressing, generate_release, get_release_id
from dev.fake_discogs.payloads import (
    DEFAULT_FIELDS,
    GRADES,
    MEDIA_FIELD_ID,
    NOTES_FIELD_ID,
    SLEEVE_FIELD_ID,
    JsonObject,
    build_basic_information,
)

RECORDED_USERNAME = "recorded_collector"
VINYL_PRESSINGS = [pressing for pressing in Pressing if pressing != Pressing.CD]
GRADE_WEIGHTS = [6, 36, 36, 16, 3, 2, 0.5, 0.5]
NOTES = [
    "Original inner sleeve.",
    "Light ring wear on the front.",
    "Small seam split, plays clean.",
    "With insert and hype sticker.",
    "Bought at the record fair.",
]
LAST_DATE_ADDED = datetime(2025, 11, 20, 18, 30, tzinfo=timezone(timedelta(hours=-8)))
COLLECTING_PERIOD = timedelta(days=6 * 365)


@dataclass
class Account:
    username: str
    description: str
    items: list[JsonObject]
    fields: list[JsonObject] = field(default_factory=lambda: DEFAULT_FIELDS)


def choose_one_pressing_per_album(album_count: int, random: Random) -> list[int]:
    """Return album_count vinyl release ids, with the featured albums last (added most recently)."""
    return [
        get_release_id(
            master_id,
            Pressing.ORIGINAL if master_id in FEATURED_ALBUMS else random.choice(VINYL_PRESSINGS),
        )
        for master_id in reversed(CATALOG_MASTER_IDS[:album_count])
    ]


def choose_realistic_releases(random: Random) -> list[int]:
    """Return 450 release ids: 432 distinct vinyl releases, 11 extra copies and 7 CDs."""
    release_ids = choose_one_pressing_per_album(432, random)
    extra_copy_ids = random.sample(release_ids, 11)
    cd_ids = [get_release_id(master_id, Pressing.CD) for master_id in CATALOG_MASTER_IDS[20:90:10]]
    for release_id in extra_copy_ids + cd_ids:
        release_ids.insert(random.randrange(len(release_ids) - len(FEATURED_ALBUMS)), release_id)
    return release_ids


def generate_field_values(graded_share: float, random: Random) -> list[JsonObject]:
    values = {}
    if random.random() < graded_share:
        media_grade, sleeve_grade = random.choices(GRADES, GRADE_WEIGHTS, k=2)
        values = {MEDIA_FIELD_ID: media_grade, SLEEVE_FIELD_ID: sleeve_grade}
    if random.random() < 0.08:
        values[NOTES_FIELD_ID] = random.choice(NOTES)
    return [{"field_id": field_id, "value": value} for field_id, value in values.items()]


def generate_items(release_ids: list[int], graded_share: float, base_url: str) -> list[JsonObject]:
    """Return one collection item per release id, oldest first."""
    random = Random(f"items {len(release_ids)}")
    items = []
    for index, release_id in enumerate(release_ids):
        date_added = LAST_DATE_ADDED - COLLECTING_PERIOD * (1 - index / len(release_ids))
        field_values = generate_field_values(graded_share, random)
        items.append(
            {
                "id": release_id,
                "instance_id": 1_000_000_000 + len(release_ids) * 10_000 + index,
                "date_added": date_added.isoformat(timespec="seconds"),
                "rating": random.choice([0, 0, 0, 4, 5]),
                "folder_id": 1,
                "basic_information": build_basic_information(
                    generate_release(release_id), base_url
                ),
                **({"notes": field_values} if field_values else {}),
            }
        )
    return items


@cache
def generate_built_in_accounts(base_url: str) -> list[Account]:
    """Return the accounts that every fake starts with. The result is shared: copy to modify."""
    random = Random("accounts")
    all_vinyl_ids = [
        get_release_id(master_id, pressing)
        for pressing in VINYL_PRESSINGS
        for master_id in CATALOG_MASTER_IDS
    ]
    return [
        Account(
            "collector_450",
            "Mostly ungraded, with extra copies and a few CDs",
            generate_items(choose_realistic_releases(random), 0.2, base_url),
        ),
        Account(
            "collector_250",
            "All vinyl, all graded, no duplicates",
            generate_items(choose_one_pressing_per_album(250, random), 1, base_url),
        ),
        Account(
            "collector_10000",
            "A very large collection, all graded",
            generate_items(all_vinyl_ids[:10_000], 1, base_url),
        ),
        Account("collector_0", "An empty collection", []),
    ]


def load_recorded_account(collection_path: Path) -> Account:
    """Return an account that serves the items of the recorded collection page."""
    page = json.loads(collection_path.read_text(encoding="utf-8"))
    return Account(RECORDED_USERNAME, f"Recorded in {collection_path.name}", page["releases"])
