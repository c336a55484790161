from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage

from ringwear.accounts.models import User
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.chat.groups import get_user_group
from ringwear.chat.services.rooms import join_room
from ringwear.chat.tests.factories import RoomFactory
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.models.orders import Order
from ringwear.market.services.ratings import create_rating
from ringwear.market.tests import order_steps, trade_steps
from ringwear.market.tests.factories import ListingFactory
from ringwear.media.files import get_image_name
from ringwear.moderation.models import ReportCase
from ringwear.moderation.services.reports import create_report
from ringwear.payments.models import Refund
from ringwear.profiles.tasks import delete_pending_files
from ringwear.profiles.tests.activity import upload_photo
from ringwear.social.services.comments import create_comment
from ringwear.social.services.likes import like_post
from ringwear.social.tests.factories import PostFactory

pytestmark = pytest.mark.django_db


def send_deletion(user):
    return create_client(user).delete("/account")


def get_blockers(user):
    blockers = create_client(user).get("/account/deletion-blockers").json()["blockers"]
    return [(blocker["kind"], blocker["subject_id"]) for blocker in blockers]


def assert_blocked(user, kind, subject):
    response = send_deletion(user)
    assert (response.status_code, response.json()["code"]) == (409, "deletion_blocked")
    assert get_blockers(user) == [(kind, str(subject.id))]


def test_deletion_needs_a_token(anonymous_client):
    assert anonymous_client.delete("/account").status_code == 401


def test_deletion_revokes_every_session(user, client):
    send_deletion(user)

    assert client.get("/account").status_code == 401


def test_deletion_closes_the_sockets(user, django_capture_on_commit_callbacks):
    with (
        patch("ringwear.chat.groups.send_to_group") as send_to_group,
        django_capture_on_commit_callbacks(execute=True),
    ):
        send_deletion(user)

    send_to_group.assert_awaited_with(get_user_group(user.id), {"type": "close.socket"})


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_an_open_order_blocks_deletion(fake_payments, role):
    order = order_steps.create_unpaid_order()

    assert_blocked(getattr(order, role), "open_order", order)


@pytest.mark.parametrize("role", ["proposer", "receiver"])
def test_an_accepted_trade_blocks_deletion(role):
    trade = trade_steps.create_accepted_trade()

    assert_blocked(getattr(trade, role), "accepted_trade", trade)


def test_a_due_payout_blocks_only_its_recipient(fake_payments):
    order = order_steps.create_completed_order(fake_payments)

    assert_blocked(order.seller, "due_payout", order)
    assert get_blockers(order.buyer) == []


def test_a_pending_refund_blocks_only_its_payer(fake_payments):
    order = order_steps.create_paid_order(fake_payments)
    order_steps.post_action(order.seller, order, "cancel")
    assert Refund.objects.get().completed_at is None

    assert_blocked(order.buyer, "pending_refund", order)
    assert get_blockers(order.seller) == []


def test_a_completed_refund_does_not_block_deletion(fake_payments):
    order = order_steps.create_paid_order(fake_payments)
    order_steps.post_action(order.seller, order, "cancel")
    order_steps.run_periodic_tasks_after(minutes=1)

    assert send_deletion(order.buyer).status_code == 204


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("attempt", range(3))
def test_a_concurrent_order_and_deletion_do_not_both_succeed(fake_payments, client, attempt):
    listing = ListingFactory()
    seller_client = create_client(listing.seller)

    responses = run_concurrently(
        lambda: order_steps.post_order(client, listing), lambda: seller_client.delete("/account")
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])
    assert not Order.objects.filter(seller=None).exists()


def test_deletion_corrects_the_counts_of_other_users_posts(user):
    post = PostFactory()
    for author in (user, user, UserFactory()):
        like_post(user_id=author.id, post_id=post.id)
        create_comment(author_id=author.id, post_id=post.id, comment_id=uuid4(), text="Nice.")

    send_deletion(user)

    body = create_client(post.author).get(f"/posts/{post.id}").json()
    assert (body["like_count"], body["comment_count"]) == (1, 1)


def test_deletion_corrects_the_member_count_of_rooms(user):
    room = RoomFactory()
    for member in (user, UserFactory()):
        join_room(room_id=room.id, user_id=member.id)

    send_deletion(user)

    room.refresh_from_db()
    assert room.member_count == 1


@pytest.mark.parametrize(("other_stars", "expected"), [([], (None, 0)), ([5, 4], (4.5, 2))])
def test_deletion_recomputes_the_rating_of_rated_users(fake_payments, user, other_stars, expected):
    seller = UserFactory()
    for buyer, stars in [(user, 1), *((UserFactory(), stars) for stars in other_stars)]:
        order = order_steps.create_completed_order(fake_payments, buyer=buyer, seller=seller)
        create_rating(rating_id=uuid4(), rater_id=buyer.id, order_id=order.id, stars=stars)

    send_deletion(user)

    assert User.objects.values_list("seller_rating", "rating_count").get(id=seller.id) == expected


@pytest.mark.parametrize(("deleted_count", "is_awaiting_review"), [(2, True), (3, False)])
def test_a_hidden_post_awaits_review_while_a_report_remains(deleted_count, is_awaiting_review):
    post = PostFactory()
    reporters = UserFactory.create_batch(3)
    for reporter in reporters:
        create_report(
            reporter_id=reporter.id,
            target_type="post",
            target_id=post.id,
            category="spam",
            reason="",
        )

    for reporter in reporters[:deleted_count]:
        send_deletion(reporter)

    post.refresh_from_db()
    assert post.hidden == ReportCase.objects.exists() == is_awaiting_review


def test_files_that_storage_fails_to_delete_are_deleted_by_the_next_run(user):
    file_name = get_image_name(upload_photo(user).key)
    send_deletion(user)
    with (
        patch.object(default_storage, "delete", side_effect=TimeoutError),
        pytest.raises(TimeoutError),
    ):
        delete_pending_files()
    assert default_storage.exists(file_name)

    delete_pending_files()

    assert not default_storage.exists(file_name)
