from functools import partial

import pytest

from ringwear.accounts.models import User
from ringwear.accounts.tests.factories import UserFactory
from ringwear.chat.errors import NotMemberError
from ringwear.chat.selectors import conversations
from ringwear.chat.services.messages import remove_message, send_message
from ringwear.chat.tests.factories import MessageFactory, RoomFactory, send_text
from ringwear.common.errors import IdConflictError
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.common.tests.queries import count_queries
from ringwear.social.tests.factories import create_block


def get_history(client, room, **query):
    return client.get(f"/conversations/{room.id}/messages", query).json()


def get_changes(client, room, after):
    return client.get(f"/conversations/{room.id}/changes", {"after": after}).json()


def list_numbers(page):
    return [message["number"] for message in page["results"]]


def test_simultaneous_messages_get_consecutive_numbers(transactional_db, room, user):
    messages = run_concurrently(*[partial(send_text, room, user)] * 10)
    assert sorted(message.number for message in messages) == list(range(1, 11))


def test_a_repeated_id_saves_nothing(room, user):
    message = send_text(room, user, "First")
    send_message(id=message.id, conversation_id=room.id, author_id=user.id, text="Second")
    assert [saved_message.text for saved_message in room.messages.all()] == ["First"]


def test_the_id_of_another_users_message_is_refused(room, user, other_user):
    message = send_text(room, other_user)
    with pytest.raises(IdConflictError):
        send_message(id=message.id, conversation_id=room.id, author_id=user.id, text="Mine")


def test_a_non_member_cannot_send(room):
    with pytest.raises(NotMemberError):
        send_text(room, UserFactory())


def test_a_non_member_can_read_a_room(client):
    assert list_numbers(get_history(client, MessageFactory().conversation)) == [1]


def test_history_pages_stay_in_order_while_messages_arrive(client, room):
    MessageFactory.create_batch(3, conversation=room)
    first_page = get_history(client, room, limit=2)
    MessageFactory(conversation=room)
    second_page = get_history(client, room, limit=2, cursor=first_page["next_cursor"])
    assert list_numbers(first_page) + list_numbers(second_page) == [3, 2, 1]


def test_changes_hold_later_messages_and_removals(client, room):
    first, _ = MessageFactory.create_batch(2, conversation=room)
    MessageFactory(conversation=room)
    remove_message(first.id)
    changes = get_changes(client, room, after=2)
    assert [(message["number"], message["is_removed"]) for message in changes["results"]] == [
        (3, False),
        (1, True),
    ]


def test_changes_come_in_pages(client, room, monkeypatch):
    monkeypatch.setattr(conversations, "MAX_CHANGE_COUNT", 2)
    MessageFactory.create_batch(3, conversation=room)
    first_page = get_changes(client, room, after=0)
    second_page = get_changes(client, room, after=first_page["last_number"])
    assert (list_numbers(first_page), first_page["has_more"]) == ([1, 2], True)
    assert (list_numbers(second_page), second_page["has_more"]) == ([3], False)


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_a_block_hides_messages_but_not_their_numbers(
    client, room, user, other_user, is_user_blocker
):
    send_text(room, other_user)
    create_block(user, other_user, is_user_blocker=is_user_blocker)
    for page in [get_history(client, room), get_changes(client, room, after=0)]:
        assert (page["results"], page["last_number"]) == ([], 1)


def test_a_suspension_hides_the_authors_messages(client, room, other_user):
    send_text(room, other_user)
    User.objects.filter(id=other_user.id).update(suspended_at=other_user.created_at)
    assert get_history(client, room)["results"] == []


def test_an_author_can_delete_their_message(client, room, user):
    assert client.delete(f"/messages/{send_text(room, user).id}").status_code == 204
    assert get_history(client, room)["results"] == []


def test_another_users_message_cannot_be_deleted(client, room, other_user):
    assert client.delete(f"/messages/{send_text(room, other_user).id}").status_code == 404


def test_message_lists_run_no_query_per_row(client):
    room = RoomFactory()
    paths = [f"/conversations/{room.id}/messages", f"/conversations/{room.id}/changes?after=0"]
    MessageFactory(conversation=room)
    expected_counts = [count_queries(client, path) for path in paths]
    MessageFactory.create_batch(20, conversation=room)
    assert [count_queries(client, path) for path in paths] == expected_counts


def test_the_socket_path_refuses_plain_http(client):
    assert client.get("/chat").status_code == 426
