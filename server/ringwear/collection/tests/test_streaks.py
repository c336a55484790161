import json
import uuid
from datetime import UTC, date, datetime, timedelta

import pytest
from django.conf import settings

from ringwear.accounts.tests.factories import create_client
from ringwear.collection.streaks import get_streak
from ringwear.collection.tests.factories import RecordFactory, SpinFactory
from ringwear.common.tests.queries import count_queries

VECTORS = json.loads((settings.BASE_DIRECTORY / "test_vectors/streak.json").read_text())


def post_spin(client, record, local_time):
    played_at = datetime.fromisoformat(local_time)
    body = {
        "id": uuid.uuid4(),
        "record_id": record.id,
        "played_at": local_time,
        "local_date": played_at.date(),
        "utc_offset_minutes": played_at.utcoffset() // timedelta(minutes=1),
    }
    return client.post("/spins", body).json()["id"]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_account_streak_matches_the_vector(user, vector, time_machine):
    time_machine.move_to(datetime.fromisoformat(vector["now"]).astimezone(UTC), tick=False)
    client = create_client(user)
    record = RecordFactory(owner=user)
    for local_time in vector["spins"]:
        post_spin(client, record, local_time)
    for local_time in vector["removed_spins"]:
        client.delete(f"/spins/{post_spin(client, record, local_time)}")

    account = client.get("/account").json()

    assert account["streak_days"] == vector["expected"]["streak_days"]
    assert account["last_spin_date"] == vector["expected"]["last_spin_date"]


@pytest.mark.parametrize(("hour", "expected_days"), [(11, 1), (12, 0)])
def test_streak_without_an_offset_ends_in_the_westernmost_zone(
    user, time_machine, hour, expected_days
):
    SpinFactory(owner=user, local_date=date(2027, 1, 8))
    time_machine.move_to(datetime(2027, 1, 10, hour, tzinfo=UTC))

    assert get_streak(user.id).days == expected_days


def test_deleting_a_record_keeps_the_streak(client, user):
    spin = SpinFactory(owner=user)

    client.delete(f"/records/{spin.record_id}")

    assert client.get("/account").json()["streak_days"] == 1


def test_spins_of_another_user_give_no_streak(user):
    SpinFactory()

    assert get_streak(user.id).days == 0


def test_account_query_count_does_not_grow_with_the_streak(client, user):
    spin = SpinFactory(owner=user)
    expected_count = count_queries(client, "/account")
    for age in range(1, 20):
        SpinFactory(owner=user, played_at=spin.played_at - timedelta(days=age))

    assert count_queries(client, "/account") == expected_count
