"""The collectors of collectors.toml, with their records, streaks and follows."""

import tomllib
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from random import Random

from django.utils import timezone

from dev.fake_discogs.accounts import VINYL_PRESSINGS
from dev.fake_discogs.catalog.albums import CATALOG_MASTER_IDS, FEATURED_ALBUMS
from dev.fake_discogs.catalog.releases import get_release_id
from dev.seed.helpers import (
    get_machine_time_zone,
    get_utc_offset_minutes,
)
from dev.seed.step_10_collection import GRADE_WEIGHTS, build_record, create_releases
from dev.seed.step_20_valuations import build_valuation
from ringwear.accounts.models import Role, User
from ringwear.catalog.models import Release
from ringwear.collection.models import Record, Spin
from ringwear.collection.services.versions import lock_collection, save_rows
from ringwear.common.grades import MediaGrade
from ringwear.notifications.models import Notification, NotificationKind, NotificationSettings
from ringwear.social.models import Follow
from ringwear.valuations.models import Valuation

# Albums that the test login does not own and that no small fake Discogs account holds.
OTHER_MASTER_IDS = CATALOG_MASTER_IDS[1200:1400]
# The first collectors of the file also own every featured album.
FEATURED_OWNER_COUNT = 2
MIN_AGE_DAYS = 130
FOLLOWED_HANDLES = [
    "theo_digs",
    "ines_45",
    "kenji_kissa",
    "dubplate_dee",
    "amara_grooves",
    "sam_deadwax",
    "noor_ambient",
    "felix_breaks",
    "priya_presses",
    "bruno_bossa",
]
NOTIFIED_FOLLOW_COUNT = 4


@dataclass
class Collector:
    handle: str
    bio: str
    genres: list[str]
    record_count: int
    streak_days: int
    is_public: bool = False
    email: str = ""
    role: str = Role.USER


def seed_data(user: User) -> None:
    random = Random("community")
    create_other_releases(random)
    priced_release_ids = Valuation.objects.values("release_id")
    releases = list(Release.objects.filter(id__in=priced_release_ids).order_by("id"))
    featured_releases = [release for release in releases if release.master_id in FEATURED_ALBUMS]
    members = []
    for index, collector in enumerate(load_collectors()):
        member = create_member(collector, random)
        owned_releases = choose_releases(releases, collector, random)
        if index < FEATURED_OWNER_COUNT:
            owned_releases = list(dict.fromkeys(featured_releases + owned_releases))
        records = build_records(member, owned_releases, random)
        with lock_collection(member.id) as counter:
            save_rows(counter, records)
            save_rows(counter, build_spins(member, records, collector.streak_days, random))
        members.append(member)
    create_follows(user, members, random)
    # Seeded orders and trades must not queue e-mail. The last step turns it on again.
    NotificationSettings.objects.bulk_create(
        NotificationSettings(user=member, market_email=False) for member in [user, *members]
    )


def load_collectors() -> list[Collector]:
    tables = tomllib.loads(Path(__file__).with_name("collectors.toml").read_text("utf-8"))
    return [Collector(handle=handle, **fields) for handle, fields in tables.items()]


def create_other_releases(random: Random) -> None:
    release_ids = [
        get_release_id(master_id, random.choice(VINYL_PRESSINGS)) for master_id in OTHER_MASTER_IDS
    ]
    create_releases(release_ids)
    Valuation.objects.bulk_create(map(build_valuation, release_ids))


def create_member(collector: Collector, random: Random) -> User:
    return User.objects.create(
        email=collector.email or f"{collector.handle}@example.com",
        handle=collector.handle,
        bio=collector.bio,
        genres=collector.genres,
        role=collector.role,
        collection_public=collector.is_public,
        setup_completed=True,
        created_at=timezone.now() - timedelta(days=random.randint(2 * MIN_AGE_DAYS, 1000)),
    )


def choose_releases(releases: list[Release], collector: Collector, random: Random) -> list[Release]:
    """Return record_count distinct releases, most of them in the collector's genres."""

    def draw_rank(release: Release) -> float:
        is_liked = any(genre in collector.genres for genre in release.genres)
        return random.random() * (1 if is_liked else 10)

    return sorted(releases, key=draw_rank)[: collector.record_count]


def build_records(member: User, releases: list[Release], random: Random) -> list[Record]:
    records = []
    for release in releases:
        record = build_record(release, random.choices(MediaGrade.values, GRADE_WEIGHTS)[0], random)
        record.owner = member
        record.created_at = member.created_at + timedelta(days=random.uniform(0, MIN_AGE_DAYS))
        records.append(record)
    return records


def build_spins(member: User, records: list[Record], day_count: int, random: Random) -> list[Spin]:
    """Return one spin for each of the day_count days that end yesterday."""
    now = datetime.now(get_machine_time_zone())
    return [
        Spin(
            owner=member,
            record=random.choice(records),
            played_at=played_at,
            local_date=played_at.date(),
            utc_offset_minutes=get_utc_offset_minutes(now),
        )
        for played_at in (now - timedelta(days=age) for age in range(1, day_count + 1))
    ]


def create_follows(user: User, members: list[User], random: Random) -> None:
    pairs = [(user, member) for member in members if member.handle in FOLLOWED_HANDLES]
    for index, follower in enumerate(members):
        followees = [*members[:2], *random.sample(members, random.randint(4, 12))]
        followees += [user] if index % 4 != 2 else []
        pairs += [
            (follower, followee) for followee in dict.fromkeys(followees) if followee != follower
        ]
    now = timezone.now()
    Follow.objects.bulk_create(
        Follow(
            follower=follower,
            followee=followee,
            created_at=now - timedelta(days=random.uniform(0.1, 60)),
        )
        for follower, followee in pairs
    )
    Notification.objects.bulk_create(
        Notification(
            recipient=user,
            actor_id=follow.follower_id,
            kind=NotificationKind.FOLLOW,
            target_id=follow.follower_id,
            created_at=follow.created_at,
            read_at=now if index else None,
        )
        for index, follow in enumerate(
            Follow.objects.filter(followee=user).order_by("-created_at")[:NOTIFIED_FOLLOW_COUNT]
        )
    )
