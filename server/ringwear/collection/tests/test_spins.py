import json
import uuid
from datetime import timedelta
from functools import partial

import pytest
from django.conf import settings
from django.utils import timezone

from ringwear.accounts.tests.factories import create_client
from ringwear.collection.models import Spin
from ringwear.collection.tests.factories import RecordFactory, SpinFactory
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.common.tests.queries import count_queries

LIMIT_VECTORS = json.loads((settings.BASE_DIRECTORY / "test_vectors/spin_limit.json").read_text())
LOCAL_DATE = "2025-01-09"


@pytest.fixture
def record(user):
    return RecordFactory(owner=user)


def post_spin(client, record, **fields):
    body = {
        "id": uuid.uuid4(),
        "record_id": record.id,
        "played_at": f"{LOCAL_DATE}T12:00:00Z",
        "local_date": LOCAL_DATE,
    }
    return client.post("/spins", body | fields)


def get_status_and_code(response):
    return response.status_code, response.json().get("code")


def test_logged_spin_is_listed(client, record):
    spin = post_spin(client, record).json()

    assert client.get("/spins").json()["results"] == [spin]


def test_logged_spin_counts_on_its_record(client, record):
    post_spin(client, record)

    assert client.get(f"/records/{record.id}").json()["spin_count"] == 1


def test_spin_in_the_future_is_refused(client, record):
    played_at = timezone.now() + timedelta(minutes=10)

    response = post_spin(client, record, played_at=played_at, local_date=played_at.date())

    assert get_status_and_code(response) == (400, "spin_in_future")


def test_spin_from_a_slightly_fast_clock_is_accepted(client, record):
    played_at = timezone.now() + timedelta(minutes=2)

    response = post_spin(client, record, played_at=played_at, local_date=played_at.date())

    assert response.status_code == 201


@pytest.mark.parametrize("played_at", ["2025-01-08T10:00:00Z", "2025-01-10T11:59:59Z"])
def test_local_date_of_the_outermost_time_zones_is_accepted(client, record, played_at):
    assert post_spin(client, record, played_at=played_at).status_code == 201


@pytest.mark.parametrize("played_at", ["2025-01-08T09:59:59Z", "2025-01-10T12:00:00Z"])
def test_local_date_that_no_time_zone_has_is_refused(client, record, played_at):
    response = post_spin(client, record, played_at=played_at)

    assert get_status_and_code(response) == (400, "impossible_local_date")


@pytest.mark.parametrize(
    "fields",
    [
        {"played_at": "0001-01-01T00:00:00+14:00"},
        {"played_at": "0001-01-01T00:00:00Z"},
        {"played_at": "0001-01-01T00:00:00Z", "local_date": "0001-01-01"},
        {"played_at": "1970-01-01T00:00:00Z", "local_date": "1970-01-01"},
        {"played_at": "9999-12-31T23:59:59-12:00"},
        {"local_date": "9999-12-31"},
        {"local_date": "2025-02-29"},
        {"utc_offset_minutes": 841},
        {"utc_offset_minutes": -721},
    ],
    ids=str,
)
def test_extreme_time_is_refused(client, record, fields):
    assert post_spin(client, record, **fields).status_code == 400


@pytest.mark.parametrize("vector", LIMIT_VECTORS, ids=lambda vector: vector["name"])
def test_spin_limit_matches_the_vector(client, user, vector):
    records = {"a": RecordFactory(owner=user), "b": RecordFactory(owner=user)}
    for group in vector["existing_spins"]:
        SpinFactory.create_batch(
            group["count"],
            owner=user,
            record=records[group["record"]],
            local_date=group["local_date"],
            deleted=group["deleted"],
        )
    local_date = vector["new_spin"]["local_date"]

    response = post_spin(
        client,
        records[vector["new_spin"]["record"]],
        played_at=f"{local_date}T12:00:00Z",
        local_date=local_date,
    )

    expected = (201, None) if vector["is_accepted"] else (409, "spin_limit_reached")
    assert get_status_and_code(response) == expected


@pytest.mark.django_db(transaction=True)
def test_concurrent_spins_stop_at_the_limit(user, record):
    SpinFactory.create_batch(48, owner=user, record=record, local_date=LOCAL_DATE)
    requests = [partial(post_spin, create_client(user), record) for _ in range(8)]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 6


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_spin(user, record):
    spin_id = uuid.uuid4()
    requests = [partial(post_spin, create_client(user), record, id=spin_id) for _ in range(4)]

    responses = run_concurrently(*requests)

    assert [response.status_code for response in responses] == [201] * 4
    assert Spin.objects.count() == 1


def test_repeat_of_the_50th_spin_returns_it(client, user, record):
    spins = SpinFactory.create_batch(50, owner=user, record=record, local_date=LOCAL_DATE)

    assert post_spin(client, record, id=spins[-1].id).status_code == 201


def test_repeat_of_a_removed_spin_does_not_restore_it(client, user, record):
    spin = SpinFactory(owner=user, record=record, deleted=True)

    assert post_spin(client, record, id=spin.id).json()["deleted"] is True


def test_spin_on_a_deleted_record_is_accepted(client, record):
    client.delete(f"/records/{record.id}")

    assert post_spin(client, record).status_code == 201


def test_spin_on_a_record_of_another_user_is_refused(client):
    assert get_status_and_code(post_spin(client, RecordFactory())) == (404, "not_found")


def test_id_of_a_spin_of_another_user_is_refused(client, record):
    assert get_status_and_code(post_spin(client, record, id=SpinFactory().id)) == (
        409,
        "id_conflict",
    )


def test_removed_spin_syncs_as_a_tombstone(client, user):
    spin = SpinFactory(owner=user)

    client.delete(f"/spins/{spin.id}")

    changes = client.get("/sync", {"cursor": spin.version}).json()
    assert [row["deleted"] for row in changes["spins"]] == [True]


def test_repeated_removal_succeeds(client, user):
    spin = SpinFactory(owner=user, deleted=True)

    assert client.delete(f"/spins/{spin.id}").status_code == 204


def test_spin_of_another_user_cannot_be_removed(client):
    assert client.delete(f"/spins/{SpinFactory().id}").status_code == 404


def test_list_omits_removed_spins_and_those_of_other_users(client, user):
    SpinFactory(owner=user, deleted=True)
    SpinFactory()

    assert client.get("/spins").json()["results"] == []


def test_list_query_count_does_not_grow_with_the_rows(client, user):
    SpinFactory(owner=user)
    expected_count = count_queries(client, "/spins")
    SpinFactory.create_batch(19, owner=user)

    assert count_queries(client, "/spins") == expected_count


def test_spins_need_a_token(anonymous_client):
    assert anonymous_client.get("/spins").status_code == 401
