"""Two years of spins, with a longest streak of 31 days and one of 12 that ends yesterday."""

from datetime import date, datetime, time, timedelta, tzinfo
from random import Random

from dev.seed.helpers import get_machine_time_zone, get_utc_offset_minutes
from ringwear.accounts.models import User
from ringwear.collection.models import Record, Spin
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.services.versions import lock_collection, save_rows

HISTORY_DAYS = 730
# Ranges of days before today.
STREAKS = [range(1, 13), range(140, 171), range(410, 429)]
GAPS = [range(72, 81), range(255, 270), range(560, 581)]
MAX_OTHER_STREAK_DAYS = 9
PHASE_DAYS = 45
FAVORITE_COUNT = 12
RECENT_PURCHASE_COUNT = 10


def seed_data(user: User) -> None:
    random = Random("spins")
    records = list(get_owned_records(user.id).order_by("created_at"))
    now = datetime.now(get_machine_time_zone())
    spins = []
    for local_date in choose_dates(now.date(), random):
        times = choose_times(local_date, now.tzinfo, random)
        owned_records = [record for record in records if record.created_at < times[0]]
        spins += [
            Spin(
                owner=user,
                record=choose_record(owned_records, local_date, random),
                played_at=min(played_at, now),
                local_date=local_date,
                utc_offset_minutes=get_utc_offset_minutes(now),
            )
            for played_at in times
        ]
    with lock_collection(user.id) as counter:
        save_rows(counter, spins)


def is_weekend(local_date: date) -> bool:
    return local_date.weekday() >= 5


def choose_dates(today: date, random: Random) -> list[date]:
    streak_ages = {age for streak in STREAKS for age in streak}
    gap_ages = {age for gap in GAPS for age in gap}
    gap_ages |= {age for streak in STREAKS for age in (streak.start - 1, streak.stop)}
    dates = []
    run_length = 0
    for age in range(HISTORY_DAYS, 0, -1):
        local_date = today - timedelta(days=age)
        has_spins = age in streak_ages or (
            age not in gap_ages
            and run_length < MAX_OTHER_STREAK_DAYS
            and random.random() < (0.92 if is_weekend(local_date) else 0.62)
        )
        run_length = run_length + 1 if has_spins else 0
        if has_spins:
            dates.append(local_date)
    return dates


def choose_times(local_date: date, time_zone: tzinfo | None, random: Random) -> list[datetime]:
    """Return one time per album: from the morning on weekends, in the evening otherwise."""
    if is_weekend(local_date):
        start_hour, spin_count = random.randint(9, 15), random.randint(2, 7)
    else:
        start_hour, spin_count = random.randint(18, 20), random.choice([1, 1, 2, 2, 3, 4])
    start = datetime.combine(local_date, time(start_hour, random.randrange(50)), time_zone)
    return [
        start + timedelta(minutes=48 * index + random.randrange(8)) for index in range(spin_count)
    ]


def choose_record(records: list[Record], local_date: date, random: Random) -> Record:
    """Pick among favorites, the current phase's records, recent purchases and all records."""
    phase_random = Random(local_date.toordinal() // PHASE_DAYS)
    phase_genre = phase_random.choice(["Jazz", "Jazz", "Electronic", "Funk / Soul", "Rock"])
    genre_records = [record for record in records if phase_genre in record.genres] or records
    phase_start = phase_random.randrange(min(len(genre_records), 20))
    pools = [
        records[:FAVORITE_COUNT],
        genre_records[phase_start : phase_start + 8],
        records[: -RECENT_PURCHASE_COUNT - 1 : -1],
    ]
    if random.random() < 0.25:
        return random.choice(records)
    pool = random.choices(pools, [2, 3, 4])[0]
    return random.choices(pool, [1 / (index + 2) for index in range(len(pool))])[0]
