"""What deleting the account of a user who has done everything removes, and what it keeps."""

import pytest
from django.core.files.storage import default_storage
from django.db import connection
from django.db.models import ForeignObjectRel

from ringwear.accounts.models import User
from ringwear.accounts.tests.factories import create_client
from ringwear.market.models.orders import Order
from ringwear.market.models.trades import Trade
from ringwear.market.tests.order_steps import get_order
from ringwear.market.tests.trade_steps import get_trade
from ringwear.media.models import Media
from ringwear.moderation.models import ModerationAction
from ringwear.payments.models import Payment, Payout
from ringwear.profiles.tests.activity import MARKER, create_active_user


@pytest.fixture
def user(db, fake_payments, fake_discogs):
    return create_active_user(fake_payments, fake_discogs)


@pytest.fixture
def delete_user(client, django_capture_on_commit_callbacks):
    def send_request():
        with django_capture_on_commit_callbacks(execute=True):
            assert client.delete("/account").status_code == 204
        connection.check_constraints()

    return send_request


def find_tables_containing(texts):
    table_names = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f'SELECT entry::text FROM "{table_name}" AS entry')
            if any(text in row for (row,) in cursor.fetchall() for text in texts):
                table_names.append(table_name)
    return table_names


def find_stored_files(keys):
    _, file_names = default_storage.listdir("")
    return [name for name in file_names if name.startswith(keys)]


def test_the_active_user_is_referenced_through_every_foreign_key(user, client):
    """When this fails for a new model, have create_active_user write a row of it."""
    fields = [
        relation.field
        for relation in User._meta.get_fields(include_hidden=True)
        if isinstance(relation, ForeignObjectRel)
    ]

    unused_fields = [
        field for field in fields if not field.model.objects.filter(**{field.name: user}).exists()
    ]

    assert unused_fields == []


def test_no_table_mentions_the_deleted_user(user, delete_user):
    media_keys = Media.objects.filter(owner=user).values_list("key", flat=True)
    texts = [str(user.id), user.email, user.handle, MARKER, *media_keys]
    assert "market_order" in find_tables_containing([MARKER])

    delete_user()

    assert find_tables_containing(texts) == []


def test_the_media_store_holds_no_file_of_the_deleted_user(user, delete_user):
    keys = tuple(Media.objects.filter(owner=user).values_list("key", flat=True))
    assert len(find_stored_files(keys)) == 2 * len(keys) > 0

    delete_user()

    assert find_stored_files(keys) == []


def test_accounting_rows_and_the_moderation_log_are_kept(delete_user):
    models = [Order, Payment, Payout, ModerationAction]
    expected_counts = [model.objects.count() for model in models]

    delete_user()

    assert [model.objects.count() for model in models] == expected_counts


def test_the_other_party_still_sees_completed_orders(user, delete_user):
    purchase, sale = Order.objects.get(buyer=user), Order.objects.get(seller=user)

    delete_user()

    bodies = [get_order(purchase.seller, purchase), get_order(sale.buyer, sale)]
    assert (bodies[0]["buyer"], bodies[1]["seller"]) == (None, None)
    assert [(body["state"], body["total"]) for body in bodies] == [("completed", "25.00")] * 2


def test_the_other_party_still_sees_completed_trades_and_no_proposal(user, delete_user):
    trade = Trade.objects.get(receiver=user, state="completed")

    delete_user()

    assert get_trade(trade.proposer, trade)["receiver"] is None
    trades = create_client(trade.proposer).get("/trades").json()["results"]
    assert [entry["id"] for entry in trades] == [str(trade.id)]


def test_the_other_partys_lists_still_load(user, delete_user):
    other_client = create_client(Order.objects.get(seller=user).buyer)

    delete_user()

    for path in ["/orders", "/payouts", "/threads", "/notifications", "/posts", "/records"]:
        assert other_client.get(path).status_code == 200, path
