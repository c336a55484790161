import uuid

import pytest

from ringwear.accounts.tests.factories import create_client
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.models import Record
from ringwear.common.tests.queries import count_queries
from ringwear.market.tests.order_steps import (
    create_completed_order,
    create_disputed_order,
    get_order,
    get_state,
    run_periodic_tasks_after,
)
from ringwear.moderation.models import ModerationAction
from ringwear.payments.models import Payout
from ringwear.valuations.models import Sale

pytestmark = pytest.mark.django_db


@pytest.fixture
def order(fake_payments):
    return create_disputed_order(fake_payments, record__release=ReleaseFactory())


def settle_dispute(moderator, order, outcome):
    path = f"/moderation/disputes/{order.dispute.id}/settle"
    return create_client(moderator).post(path, {"outcome": outcome})


def record_transfer(moderator):
    path = f"/moderation/payouts/{Payout.objects.get().id}/transfer"
    return create_client(moderator).post(path, {"transfer_reference": "SEPA-1042"})


def test_queue_shows_the_tracking_but_not_the_address(moderator, order):
    response = create_client(moderator).get("/moderation/disputes")

    assert response.json()["results"][0]["order"]["tracking"] == "LX 4410 2291 7 NL"
    assert b"Canal Street" not in response.content


def test_refund_returns_the_money_and_counts_no_sale(moderator, order, fake_payments):
    settle_dispute(moderator, order, "refunded")
    run_periodic_tasks_after(minutes=1)

    assert (get_state(order), len(fake_payments.refunds)) == ("refunded", 1)
    assert Record.objects.get(deleted=False).owner == order.seller
    assert not Sale.objects.exists()


def test_completion_moves_the_record_and_counts_the_sale(moderator, order):
    settle_dispute(moderator, order, "completed")

    assert Record.objects.get(deleted=False).owner == order.buyer
    assert Sale.objects.get().order_id == order.id


def test_settlement_is_logged(moderator, order):
    settle_dispute(moderator, order, "refunded")

    assert ModerationAction.objects.get(moderator=moderator).kind == "dispute_refunded"


def test_settled_order_can_be_rated(moderator, order):
    settle_dispute(moderator, order, "refunded")

    assert get_order(order.buyer, order)["actions"] == ["rate"]


def test_dispute_is_settled_once(moderator, order):
    settle_dispute(moderator, order, "completed")

    assert settle_dispute(moderator, order, "refunded").json()["code"] == "dispute_settled"


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_moderator_who_is_a_party_cannot_settle(moderator, fake_payments, role):
    order = create_disputed_order(fake_payments, **{role: moderator})

    assert settle_dispute(moderator, order, "refunded").json()["code"] == "own_dispute"


def test_recorded_transfer_shows_the_payout_as_paid(moderator, fake_payments, client, user):
    create_completed_order(fake_payments, seller=user)

    record_transfer(moderator)

    assert client.get("/payouts").json()["results"][0]["transfer_reference"] == "SEPA-1042"
    assert create_client(moderator).get("/moderation/payouts").json()["results"] == []
    assert ModerationAction.objects.get().kind == "payout_recorded"


def test_transfer_is_recorded_once(moderator, fake_payments):
    create_completed_order(fake_payments)

    assert [record_transfer(moderator).status_code for _ in range(2)] == [200, 409]


def test_moderator_cannot_record_their_own_payout(moderator, fake_payments):
    create_completed_order(fake_payments, seller=moderator)

    assert record_transfer(moderator).json()["code"] == "own_payout"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "disputes"),
        ("get", "payouts"),
        ("post", "disputes/{}/settle"),
        ("post", "payouts/{}/transfer"),
    ],
)
def test_other_users_are_refused(client, method, path):
    assert getattr(client, method)(f"/moderation/{path.format(uuid.uuid4())}").status_code == 403


@pytest.mark.parametrize(
    ("path", "create_order"),
    [("disputes", create_disputed_order), ("payouts", create_completed_order)],
)
def test_query_count_does_not_grow_with_the_queue(moderator, fake_payments, path, create_order):
    client = create_client(moderator)
    create_order(fake_payments)
    expected_count = count_queries(client, f"/moderation/{path}")
    for _ in range(4):
        create_order(fake_payments)

    assert count_queries(client, f"/moderation/{path}") == expected_count
