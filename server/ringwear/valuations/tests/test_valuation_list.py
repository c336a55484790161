from datetime import timedelta

from django.utils import timezone

from ringwear.collection.tests.factories import RecordFactory
from ringwear.common.tests.queries import count_queries
from ringwear.valuations.selectors import valuations
from ringwear.valuations.tests.factories import ValuationFactory


def create_owned_valuation(user, *, age=timedelta(), **fields):
    created_at = timezone.now() - age
    valuation = ValuationFactory(**{"updated_at": created_at, **fields})
    RecordFactory(owner=user, release=valuation.release, release_assigned_at=created_at)
    return valuation


def list_release_ids(client, **query):
    return [row["release_id"] for row in client.get("/valuations", query).json()["results"]]


def list_release_ids_of_last_hour(client):
    return list_release_ids(client, updated_since=timezone.now() - timedelta(hours=1))


def test_prices_are_listed_from_mint_to_poor(client, user):
    create_owned_valuation(user)

    [row] = client.get("/valuations").json()["results"]

    assert row["prices"] == [None, "30.00", "24.00", None, None, None, None, None]


def test_release_owned_twice_is_listed_once(client, user):
    valuation = create_owned_valuation(user)
    RecordFactory(owner=user, release=valuation.release)

    assert list_release_ids(client) == [valuation.release_id]


def test_releases_of_other_users_are_omitted(client):
    RecordFactory(release=ValuationFactory().release)

    assert list_release_ids(client) == []


def test_valuation_in_another_currency_is_omitted(client, user):
    create_owned_valuation(user, currency="EUR")

    assert list_release_ids(client) == []


def test_window_keeps_only_updated_valuations(client, user):
    create_owned_valuation(user, age=timedelta(days=1))
    updated = create_owned_valuation(user, age=timedelta(days=1), updated_at=timezone.now())

    assert list_release_ids_of_last_hour(client) == [updated.release_id]


def test_window_keeps_an_old_valuation_of_a_newly_matched_record(client, user):
    yesterday = timezone.now() - timedelta(days=1)
    valuation = ValuationFactory(updated_at=yesterday)
    record = RecordFactory(owner=user, release_assigned_at=yesterday)
    client.patch(f"/records/{record.id}", {"release_id": valuation.release_id})

    assert list_release_ids_of_last_hour(client) == [valuation.release_id]


def test_next_window_keeps_a_row_stamped_before_the_pull_and_committed_after(client, user):
    updated_since = client.get("/valuations").json()["next_updated_since"]
    valuation = create_owned_valuation(user, age=timedelta(seconds=10))

    assert list_release_ids(client, updated_since=updated_since) == [valuation.release_id]


def test_cursor_continues_after_the_page(client, user, monkeypatch):
    monkeypatch.setattr(valuations, "VALUATION_PAGE_SIZE", 2)
    release_ids = [create_owned_valuation(user).release_id for _ in range(4)]

    cursor = client.get("/valuations").json()["next_cursor"]
    last_page = client.get("/valuations", {"cursor": cursor}).json()

    assert [row["release_id"] for row in last_page["results"]] == release_ids[2:]
    assert last_page["next_cursor"] is None


def test_malformed_cursor_is_refused(client):
    assert "cursor" in client.get("/valuations", {"cursor": "abc"}).json()["fields"]


def test_query_count_does_not_grow_with_the_rows(client, user):
    create_owned_valuation(user)
    expected_count = count_queries(client, "/valuations")
    for _ in range(19):
        create_owned_valuation(user)

    assert count_queries(client, "/valuations") == expected_count
