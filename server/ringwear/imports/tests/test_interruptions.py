"""Tasks run inline after each commit, so a request returns with the worker's part done."""

from unittest.mock import patch

import pytest
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.tests.factories import link_account
from ringwear.collection.models import Record
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.imports.models import ImportJob
from ringwear.imports.services.worker import claim_due_jobs, import_pages, store_page
from ringwear.imports.sources.discogs import read_discogs_page
from ringwear.imports.tasks import restart_due_imports
from ringwear.imports.tests.factories import get_job, start_import

pytestmark = pytest.mark.django_db(transaction=True)

USERNAME = "collector_250"


@pytest.fixture(autouse=True)
def _link_account(user, fake_discogs):
    link_account(user, fake_discogs, USERNAME)


@pytest.fixture
def paused_job(client, fake_discogs):
    fake_discogs.add_fault(page=2, status=500, count=1)
    start_import(client)
    return get_job(client)


@pytest.fixture
def queued_job(client):
    """A running job that no worker has picked up."""
    with patch("ringwear.imports.tasks.run_import.delay"):
        start_import(client)
    return ImportJob.objects.get()


def post_action(client, action):
    return client.post(f"/imports/{get_job(client)['id']}/{action}")


def get_status(client):
    job = get_job(client)
    return job["state"], job["pause_reason"], job["done"]


def test_discogs_failure_pauses_after_the_last_finished_page(client, paused_job):
    assert get_status(client) == ("paused", "catalog_unavailable", 100)


def test_slow_page_pauses_with_a_timeout(client, fake_discogs, settings):
    settings.DISCOGS_TIMEOUT_SECONDS = 2
    fake_discogs.add_fault(page=2, stall=True)

    start_import(client)

    assert get_status(client) == ("paused", "timeout", 100)


def test_resume_reads_only_the_remaining_pages(client, fake_discogs, paused_job):
    post_action(client, "resume")

    assert get_status(client) == ("done", None, 250)
    assert Record.objects.count() == 250
    assert fake_discogs.count_requests(page=1) == 1


def test_403_does_not_ask_to_reconnect(client, fake_discogs):
    fake_discogs.add_fault(status=403)

    start_import(client)

    assert get_status(client) == ("paused", "catalog_unavailable", 0)
    assert client.get("/account").json()["catalog_needs_reconnect"] is False


def test_revoked_token_asks_to_reconnect(client, fake_discogs):
    fake_discogs.revoke_tokens(USERNAME)

    start_import(client)

    assert get_status(client) == ("paused", "token_revoked", 0)
    assert client.get("/account").json()["catalog_needs_reconnect"] is True


def test_import_continues_after_reconnecting(user, client, fake_discogs):
    fake_discogs.revoke_tokens(USERNAME)
    start_import(client)
    link_account(user, fake_discogs, USERNAME)

    post_action(client, "resume")

    assert get_status(client) == ("done", None, 250)


def test_unlinking_pauses_the_import(client, queued_job):
    client.delete("/catalog/link")

    import_pages(queued_job.id)

    assert get_status(client) == ("paused", "unlinked", 0)


def test_job_fails_when_another_account_is_linked(user, client, fake_discogs, paused_job):
    link_account(user, fake_discogs, "collector_0")

    post_action(client, "resume")

    assert get_status(client) == ("failed", None, 100)


def test_starting_with_another_account_replaces_the_job(user, client, fake_discogs, paused_job):
    link_account(user, fake_discogs, "collector_0")

    assert start_import(client).json()["source_name"] == "collector_0"


def test_unexpected_error_rolls_the_page_back_and_pauses(client, queued_job):
    with patch("ringwear.imports.services.entries.build_entry", side_effect=ValueError):
        import_pages(queued_job.id)

    assert get_status(client) == ("paused", "server_error", 0)
    assert not Record.objects.exists()


def test_429_waits_without_pausing(client, fake_discogs):
    fake_discogs.add_fault(page=2, status=429, count=1)

    start_import(client)
    restart_due_imports()

    assert get_status(client) == ("running", None, 100)
    assert get_job(client)["is_waiting"] is True


def test_import_continues_after_the_wait(client, fake_discogs, time_machine):
    time_machine.move_to(timezone.now())
    fake_discogs.add_fault(page=2, status=429, count=1)
    start_import(client)
    time_machine.shift(61)

    restart_due_imports()

    assert get_status(client) == ("done", None, 250)


def test_job_of_a_dead_worker_is_restarted(client, queued_job, time_machine):
    store_page(queued_job, read_discogs_page(queued_job))
    time_machine.move_to(ImportJob.objects.get().restart_at)

    restart_due_imports()

    assert (get_status(client), Record.objects.count()) == (("done", None, 250), 250)


def test_due_job_is_claimed_once(queued_job, time_machine):
    time_machine.move_to(queued_job.restart_at)

    assert [claim_due_jobs(), claim_due_jobs()] == [[queued_job.id], []]


def test_concurrent_workers_duplicate_nothing(client, queued_job):
    run_concurrently(*[lambda: import_pages(queued_job.id)] * 3)

    assert (get_status(client), Record.objects.count()) == (("done", None, 250), 250)


def test_concurrent_requests_start_one_job(user):
    with patch("ringwear.imports.tasks.run_import.delay") as delay:
        job_ids = run_concurrently(*[lambda: start_import(create_client(user)).json()["id"]] * 2)

    assert (len(set(job_ids)), delay.call_count) == (1, 1)


def test_second_start_request_resumes_a_paused_job(client, paused_job):
    assert start_import(client).json()["id"] == paused_job["id"]
    assert get_status(client) == ("done", None, 250)


def test_repeated_request_returns_the_finished_job(client):
    job_id = start_import(client).json()["id"]

    assert start_import(client, job_id).json()["added_count"] == 250


def test_id_of_another_users_job_is_refused(fake_discogs, paused_job):
    other_user = UserFactory()
    link_account(other_user, fake_discogs, USERNAME)

    assert start_import(create_client(other_user), paused_job["id"]).json()["code"] == "id_conflict"


def test_cancel_keeps_the_imported_records(client, paused_job):
    post_action(client, "cancel")

    assert (get_status(client), Record.objects.count()) == (("cancelled", None, 100), 100)


def test_page_in_flight_is_dropped_after_cancel(client, queued_job):
    page = read_discogs_page(queued_job)
    post_action(client, "cancel")

    store_page(queued_job, page)

    assert (get_status(client), Record.objects.count()) == (("cancelled", None, 0), 0)


def test_cancelled_job_cannot_be_resumed(client, paused_job):
    post_action(client, "cancel")

    assert post_action(client, "resume").json()["code"] == "import_finished"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", ""),
        ("post", "/resume"),
        ("post", "/cancel"),
        ("get", "/skipped-items?reason=not_vinyl"),
    ],
)
def test_another_users_job_is_not_found(paused_job, method, path):
    send_request = getattr(create_client(UserFactory()), method)

    assert send_request(f"/imports/{paused_job['id']}{path}").status_code == 404
