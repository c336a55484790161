from functools import partial

import pytest
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.chat.tests.factories import create_thread, send_text
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.tests.factories import ListingFactory
from ringwear.moderation.models import Report, ReportCase
from ringwear.moderation.tests.reporting import (
    TARGET_FACTORIES,
    create_case,
    get_notification_kinds,
    post_decision,
    post_report,
)
from ringwear.social.models import Post
from ringwear.social.tests.factories import CommentFactory, PostFactory, create_block

for_each_target_type = pytest.mark.parametrize("target_type", TARGET_FACTORIES)


@for_each_target_type
def test_report_opens_a_case_about_the_author(client, target_type):
    author = UserFactory()

    response = post_report(client, target_type, TARGET_FACTORIES[target_type](author))

    assert (response.status_code, response.data["state"]) == (201, "open")
    assert ReportCase.objects.get().author == author


@for_each_target_type
def test_own_content_cannot_be_reported(client, user, target_type):
    response = post_report(client, target_type, TARGET_FACTORIES[target_type](user))

    assert (response.status_code, response.data["code"]) == (400, "own_content")


@for_each_target_type
@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_content_across_a_block_can_be_reported(client, user, target_type, is_user_blocker):
    author = UserFactory()
    target = TARGET_FACTORIES[target_type](author)
    create_block(user, author, is_user_blocker=is_user_blocker)

    assert post_report(client, target_type, target).status_code == 201


def test_message_of_a_thread_that_a_block_hides_can_be_reported(client, user):
    listing = ListingFactory()
    message = send_text(create_thread(listing, user), listing.seller)
    Block.objects.create(blocker=listing.seller, blocked=user)

    post_report(client, "message", message)

    assert ReportCase.objects.get().text == message.text


def test_response_has_nothing_of_the_blocker(client, user):
    post = PostFactory(text="Written after the block")
    Block.objects.create(blocker=post.author, blocked=user)

    body = post_report(client, "post", post).content.decode()

    for private_value in (post.text, post.author.handle, str(post.author_id)):
        assert private_value not in body


def test_hidden_post_is_not_found(client):
    assert post_report(client, "post", PostFactory(hidden=True)).status_code == 404


def test_only_a_participant_can_report_a_private_message(client, user):
    listing = ListingFactory()
    message = send_text(create_thread(listing, user), listing.seller)

    assert post_report(create_client(UserFactory()), "message", message).status_code == 404
    assert post_report(client, "message", message).status_code == 201


def test_suspended_user_cannot_report(db):
    client = create_client(UserFactory(suspended_at=timezone.now()))

    assert post_report(client, "post", PostFactory()).data["code"] == "account_suspended"


def test_category_is_enough_without_a_reason(client):
    assert post_report(client, "post", PostFactory(), category="spam", reason="").status_code == 201


@pytest.mark.parametrize("reason", [" ", "x" * 501])
def test_blank_or_long_reason_is_refused(client, reason):
    response = post_report(client, "post", PostFactory(), reason=reason)

    assert list(response.data["fields"]) == ["reason"]


def test_reports_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr("ringwear.moderation.services.reports.REPORT_RATE", "1/hour")

    status_codes = [post_report(client, "post", PostFactory()).status_code for _ in range(2)]

    assert status_codes == [201, 429]


def test_repeat_returns_the_report_that_hid_the_post(client):
    post = PostFactory()
    create_case("post", post, report_count=2)
    report_id = post_report(client, "post", post).data["id"]

    response = post_report(client, "post", post)

    assert (response.status_code, response.data["id"]) == (200, report_id)


def test_one_user_cannot_hide_a_post(client):
    post = PostFactory()

    for _ in range(3):
        post_report(client, "post", post)

    assert not Post.objects.get().hidden


@pytest.mark.parametrize(("report_count", "expected_status_code"), [(2, 200), (3, 404)])
def test_third_report_hides_a_post(client, report_count, expected_status_code):
    post = PostFactory()

    create_case("post", post, report_count)

    assert client.get(f"/posts/{post.id}").status_code == expected_status_code


def test_author_is_told_that_the_post_is_hidden(user):
    create_case("post", PostFactory(author=user), report_count=3)

    assert get_notification_kinds(user) == ["post_hidden"]


def test_three_reports_do_not_hide_a_comment(db):
    assert not create_case("comment", CommentFactory(), report_count=3).is_hidden


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("reporter_count", [3, 6])
def test_concurrent_reports_hide_a_post_once(reporter_count):
    post = PostFactory()
    clients = map(create_client, UserFactory.create_batch(reporter_count))

    run_concurrently(*(partial(post_report, client, "post", post) for client in clients))

    assert Post.objects.get().hidden
    assert get_notification_kinds(post.author) == ["post_hidden"]


def test_same_reporters_cannot_hide_a_dismissed_post(moderator_client):
    post = PostFactory()
    post_decision(moderator_client, create_case("post", post, report_count=3), "dismiss")

    for report in Report.objects.all():
        post_report(create_client(report.reporter), "post", post)
    create_case("post", post, report_count=2)

    assert not Post.objects.get().hidden


def test_three_new_reporters_hide_a_dismissed_post(moderator_client):
    post = PostFactory()
    post_decision(moderator_client, create_case("post", post, report_count=3), "dismiss")

    create_case("post", post, report_count=3)

    assert Post.objects.get().hidden
