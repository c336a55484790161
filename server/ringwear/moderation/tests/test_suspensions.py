from unittest.mock import patch

from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory
from ringwear.common.tests.queries import count_queries
from ringwear.market.tests.factories import ListingFactory
from ringwear.media.tests.factories import MediaFactory
from ringwear.moderation.models import ModerationAction
from ringwear.moderation.tests.reporting import create_case, get_notification_kinds, post_decision
from ringwear.social.models import Post
from ringwear.social.tests.factories import PostFactory


def report_and_suspend_user(moderator_client, user):
    return post_decision(moderator_client, create_case("user", user), "suspend")


def test_suspension_hides_the_user_and_tells_them(moderator_client, client):
    author = UserFactory()

    report_and_suspend_user(moderator_client, author)

    assert client.get(f"/users/{author.handle}").status_code == 404
    assert get_notification_kinds(author) == ["account_suspended"]


def test_suspension_removes_the_reported_post(moderator_client):
    post_decision(moderator_client, create_case("post", PostFactory()), "suspend")

    assert not Post.objects.exists()


def test_suspension_withdraws_active_listings_and_keeps_a_reserved_one(moderator_client, user):
    active_listing = ListingFactory(seller=user)
    reserved_listing = ListingFactory(seller=user, state="reserved")

    post_decision(moderator_client, create_case("listing", reserved_listing), "suspend")

    active_listing.refresh_from_db()
    reserved_listing.refresh_from_db()
    assert (active_listing.state, reserved_listing.state) == ("withdrawn", "reserved")


def test_suspension_closes_the_sockets_of_the_user(moderator_client, user):
    with patch("ringwear.moderation.services.suspensions.disconnect_user") as disconnect_user:
        report_and_suspend_user(moderator_client, user)

    disconnect_user.assert_called_once_with(user.id)


def test_second_suspension_does_not_notify_again(moderator_client, user):
    case = create_case("post", PostFactory(author=user))
    report_and_suspend_user(moderator_client, user)

    post_decision(moderator_client, case, "suspend")

    assert get_notification_kinds(user).count("account_suspended") == 1


def test_moderator_cannot_be_suspended(moderator_client):
    response = report_and_suspend_user(moderator_client, UserFactory(role="moderator"))

    assert (response.status_code, response.data["code"]) == (409, "moderator_not_suspendable")


def test_list_holds_only_suspended_users(moderator_client, user):
    report_and_suspend_user(moderator_client, user)

    results = moderator_client.get("/moderation/suspensions").data["results"]

    assert [row["handle"] for row in results] == [user.handle]


def test_lifting_restores_the_profile(moderator_client, client):
    author = UserFactory(bio="Dub and roots")
    report_and_suspend_user(moderator_client, author)

    moderator_client.delete(f"/moderation/suspensions/{author.id}")

    assert client.get(f"/users/{author.handle}").data["user"]["bio"] == "Dub and roots"


def test_repeated_lifting_notifies_and_logs_once(moderator_client):
    user = UserFactory(suspended_at=timezone.now())

    for _ in range(2):
        assert moderator_client.delete(f"/moderation/suspensions/{user.id}").status_code == 204

    assert get_notification_kinds(user) == ["account_reinstated"]
    assert ModerationAction.objects.get().kind == "suspension_lifted"


def test_list_query_count_is_constant(moderator_client):
    UserFactory(suspended_at=timezone.now(), avatar=MediaFactory())
    expected_count = count_queries(moderator_client, "/moderation/suspensions")
    UserFactory.create_batch(19, suspended_at=timezone.now(), avatar=MediaFactory())

    assert count_queries(moderator_client, "/moderation/suspensions") == expected_count
