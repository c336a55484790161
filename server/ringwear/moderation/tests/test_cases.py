from functools import partial

import pytest

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.common.tests.queries import count_queries
from ringwear.market.tests.factories import ListingFactory
from ringwear.media.tests.factories import MediaFactory
from ringwear.moderation.models import ModerationAction, Report
from ringwear.moderation.tests.reporting import (
    TARGET_FACTORIES,
    create_case,
    get_notification_kinds,
    post_decision,
)
from ringwear.social.models import Comment, Post
from ringwear.social.tests.factories import CommentFactory, PostFactory


def get_queue(client):
    return client.get("/moderation/cases").data["results"]


def test_queue_groups_reports_by_target_oldest_first(moderator_client):
    create_case("post", PostFactory(), report_count=2)
    create_case("comment", CommentFactory())

    queue = get_queue(moderator_client)

    assert [(case["target_type"], case["report_count"]) for case in queue] == [
        ("post", 2),
        ("comment", 1),
    ]


def test_queue_shows_the_content_and_the_reasons(moderator_client):
    create_case("listing", ListingFactory(condition_notes="Sealed original"))

    [case] = get_queue(moderator_client)

    assert (case["text"], len(case["photos"])) == ("Sealed original", 2)
    assert [report["reason"] for report in case["first_reports"]] == ["Advertising"]


def test_queue_counts_reports_beyond_those_listed(moderator_client, monkeypatch):
    monkeypatch.setattr("ringwear.moderation.selectors.MAX_LISTED_REPORT_COUNT", 2)
    create_case("comment", CommentFactory(), report_count=3)

    [case] = get_queue(moderator_client)

    assert (case["report_count"], len(case["first_reports"])) == (3, 2)


def test_queue_keeps_content_that_its_author_deleted(moderator_client):
    create_case("post", PostFactory(text="Buy followers"))

    Post.objects.all().delete()

    assert get_queue(moderator_client)[0]["text"] == "Buy followers"


def test_blocking_a_moderator_does_not_hide_a_case(moderator, moderator_client):
    case = create_case("post", PostFactory())

    Block.objects.create(blocker=case.author, blocked=moderator)

    assert len(get_queue(moderator_client)) == 1


def test_queue_query_count_is_constant(moderator_client):
    create_case("listing", ListingFactory())
    expected_count = count_queries(moderator_client, "/moderation/cases")
    for post in PostFactory.create_batch(19, author=UserFactory(avatar=MediaFactory())):
        create_case("post", post)

    assert count_queries(moderator_client, "/moderation/cases") == expected_count


def test_moderator_cannot_see_or_decide_a_case_about_themselves(moderator, moderator_client):
    case = create_case("post", PostFactory(author=moderator))

    assert get_queue(moderator_client) == []
    assert post_decision(moderator_client, case, "dismiss").status_code == 404


@pytest.mark.parametrize(
    ("decision", "expected_state", "expected_kind"),
    [
        ("dismiss", "dismissed", "reports_dismissed"),
        ("remove", "actioned", "content_removed"),
        ("suspend", "actioned", "user_suspended"),
    ],
)
def test_decision_closes_the_reports_and_is_logged(
    moderator, moderator_client, decision, expected_state, expected_kind
):
    case = create_case("post", PostFactory(), report_count=2)

    post_decision(moderator_client, case, decision)

    action = ModerationAction.objects.get()
    assert [report.state for report in Report.objects.all()] == [expected_state] * 2
    assert (action.kind, action.moderator, action.user) == (expected_kind, moderator, case.author)
    assert get_queue(moderator_client) == []


def test_dismissal_restores_a_hidden_post_and_tells_its_author(moderator_client):
    case = create_case("post", PostFactory(), report_count=3)

    post_decision(moderator_client, case, "dismiss")

    assert not Post.objects.get().hidden
    assert get_notification_kinds(case.author) == ["post_hidden", "post_restored"]


def test_dismissal_of_a_visible_post_tells_nobody(moderator_client):
    case = create_case("post", PostFactory())

    post_decision(moderator_client, case, "dismiss")

    assert get_notification_kinds(case.author) == []


@pytest.mark.parametrize(("target_type", "model"), [("post", Post), ("comment", Comment)])
def test_removal_deletes_the_content_and_tells_its_author(
    moderator_client, user, target_type, model
):
    case = create_case(target_type, TARGET_FACTORIES[target_type](user))

    post_decision(moderator_client, case, "remove")

    assert not model.objects.exists()
    assert get_notification_kinds(user) == ["content_removed"]


@pytest.mark.parametrize(
    ("target_type", "field_name", "expected_value"),
    [("listing", "state", "withdrawn"), ("message", "text", ""), ("user", "bio", "")],
)
def test_removal_updates_content_that_keeps_its_row(
    moderator_client, target_type, field_name, expected_value
):
    target = TARGET_FACTORIES[target_type](UserFactory(bio="Buy followers"))

    post_decision(moderator_client, create_case(target_type, target), "remove")

    target.refresh_from_db()
    assert getattr(target, field_name) == expected_value


@pytest.mark.parametrize("target_type", ["post", "comment", "listing", "message"])
def test_removal_of_deleted_content_closes_the_case(moderator_client, user, target_type):
    target = TARGET_FACTORIES[target_type](user)
    case = create_case(target_type, target)
    target.delete()

    assert post_decision(moderator_client, case, "remove").status_code == 204


def test_reserved_listing_stays_in_the_queue_when_removal_is_refused(moderator_client):
    case = create_case("listing", ListingFactory(state="reserved"))

    response = post_decision(moderator_client, case, "remove")

    assert response.data["code"] == "listing_reserved"
    assert len(get_queue(moderator_client)) == 1


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_concurrent_decisions_applies():
    case = create_case("post", PostFactory(), report_count=3)
    first_client, second_client = map(create_client, UserFactory.create_batch(2, role="moderator"))

    responses = run_concurrently(
        partial(post_decision, first_client, case, "dismiss"),
        partial(post_decision, second_client, case, "remove"),
    )

    assert sorted(response.status_code for response in responses) == [204, 404]
