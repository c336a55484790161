from datetime import timedelta

import pytest
from django.utils import timezone

from ringwear.catalog.discogs.budget import Priority, pause_all_priorities, spend_request
from ringwear.catalog.discogs.errors import BudgetExhaustedError
from ringwear.common.tests.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def _use_discogs_limit(settings):
    settings.DISCOGS_REQUESTS_PER_MINUTE = 60


def count_granted_requests(priority):
    for granted_count in range(100):
        try:
            spend_request(priority)
        except BudgetExhaustedError:
            return granted_count
    return 100


def test_interactive_calls_may_spend_the_whole_budget():
    assert count_granted_requests(Priority.INTERACTIVE) == 60


@pytest.mark.parametrize("priority", [Priority.IMPORT, Priority.BACKGROUND])
def test_twelve_requests_stay_reserved_for_interactive_calls(priority):
    assert count_granted_requests(priority) == 48
    assert count_granted_requests(Priority.INTERACTIVE) == 12


def test_background_work_pauses_while_an_import_runs():
    spend_request(Priority.IMPORT)

    assert count_granted_requests(Priority.BACKGROUND) == 0


def test_background_work_spends_what_an_import_left(time_machine):
    spend_request(Priority.IMPORT)
    time_machine.move_to(timezone.now() + timedelta(seconds=10))

    assert count_granted_requests(Priority.BACKGROUND) == 47


def test_waiting_import_gets_the_next_free_slots(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    count_granted_requests(Priority.BACKGROUND)
    count_granted_requests(Priority.IMPORT)
    time_machine.shift(61)

    assert count_granted_requests(Priority.BACKGROUND) == 0
    assert count_granted_requests(Priority.IMPORT) == 48


@pytest.mark.parametrize("priority", Priority)
def test_pause_refuses_every_priority(priority, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    pause_all_priorities(30)

    with pytest.raises(BudgetExhaustedError) as raised:
        spend_request(priority)

    assert raised.value.retry_after == 30


def test_concurrent_callers_share_one_budget(db):
    counts = run_concurrently(*[lambda: count_granted_requests(Priority.BACKGROUND)] * 6)

    assert sum(counts) == 48
