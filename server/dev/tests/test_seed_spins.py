from datetime import datetime, timedelta
from itertools import groupby

from dev.seed import step_10_collection, step_30_spins
from dev.seed.helpers import (
    get_machine_time_zone,
)
from dev.tests.seeding import run_seed_steps
from ringwear.collection.models import Spin


def test_seeded_streaks_are_31_days_at_most_and_12_days_until_yesterday(db):
    run_seed_steps(step_10_collection, step_30_spins)

    dates = sorted(set(Spin.objects.values_list("local_date", flat=True)))
    runs = groupby(enumerate(dates), key=lambda entry: entry[1].toordinal() - entry[0])
    run_lengths = [len(list(run)) for _, run in runs]
    assert (max(run_lengths), run_lengths[-1]) == (31, 12)
    assert dates[-1] == datetime.now(get_machine_time_zone()).date() - timedelta(days=1)
