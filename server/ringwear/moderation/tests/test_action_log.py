from ringwear.accounts.tests.factories import UserFactory
from ringwear.common.tests.queries import count_queries
from ringwear.media.tests.factories import MediaFactory
from ringwear.moderation.services.action_log import log_action


def log_suspension():
    moderator, user = UserFactory.create_batch(2, avatar=MediaFactory())
    log_action(moderator_id=moderator.id, kind="user_suspended", user_id=user.id)
    return moderator, user


def test_entry_outlives_both_accounts(moderator_client):
    for account in log_suspension():
        account.delete()

    [action] = moderator_client.get("/moderation/actions").data["results"]

    assert (action["kind"], action["moderator"], action["user"]) == ("user_suspended", None, None)


def test_query_count_is_constant(moderator_client):
    log_suspension()
    expected_count = count_queries(moderator_client, "/moderation/actions")
    for _ in range(19):
        log_suspension()

    assert count_queries(moderator_client, "/moderation/actions") == expected_count
