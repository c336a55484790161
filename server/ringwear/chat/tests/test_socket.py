import uuid
from datetime import timedelta

import pytest
from django.db.backends.utils import CursorWrapper
from rest_framework_simplejwt.tokens import AccessToken

from ringwear.accounts.models import Session, User
from ringwear.accounts.tests.factories import UserFactory
from ringwear.chat import presence
from ringwear.chat.models import MAX_MESSAGE_LENGTH, Message
from ringwear.chat.realtime import actions, consumer
from ringwear.chat.realtime.announcements import pending_announcements
from ringwear.chat.realtime.consumer import CloseCode
from ringwear.chat.services.messages import remove_message
from ringwear.chat.services.rooms import join_room, leave_room
from ringwear.chat.services.sockets import disconnect_user
from ringwear.chat.tests.factories import RoomFactory, create_thread, send_text
from ringwear.chat.tests.sockets import open_chat_client, run_server_process
from ringwear.market.tests.factories import ListingFactory
from ringwear.social.tests.factories import create_block

pytestmark = pytest.mark.django_db(transaction=True)


def test_a_message_reaches_another_member(connect, room, user, other_user):
    reader = connect(other_user, room)
    connect(user, room).send_text(room, "Side B")
    message = reader.receive("message")["message"]
    assert (message["text"], message["number"]) == ("Side B", 1)
    assert message["author"]["handle"] == user.handle


def test_messages_pass_between_two_server_processes(room, user, other_user):
    with (
        run_server_process() as first_url,
        run_server_process() as second_url,
        open_chat_client(first_url, user, room) as first,
        open_chat_client(second_url, other_user, room) as second,
    ):
        first.send_text(room, "From the first")
        assert second.receive_text() == "From the first"
        second.send_text(room, "From the second")
        assert "From the second" in [first.receive_text() for _ in range(3)]


def test_a_thread_message_reaches_the_seller(connect, user):
    listing = ListingFactory()
    thread = create_thread(listing, user)
    seller = connect(listing.seller, thread)
    connect(user, thread).send_text(thread, "Any warp?")
    assert seller.receive_text() == "Any warp?"


def test_a_stranger_cannot_join_a_thread(connect, user, other_user):
    stranger = connect(other_user)
    stranger.send("join", conversation_id=create_thread(ListingFactory(), user).id)
    assert stranger.receive("error")["code"] == "not_a_member"


def test_joined_states_the_last_number(connect, room, user):
    send_text(room, user)
    assert connect(user).join(room)["last_number"] == 1


def test_a_repeated_send_is_confirmed_again(connect, room, user):
    message = send_text(room, user)
    sender = connect(user, room)
    sender.send("message", id=message.id, conversation_id=room.id, text=message.text)
    assert sender.receive("message")["message"]["number"] == message.number


def test_a_removal_is_broadcast_without_the_text(connect, room, user):
    message = send_text(room, user)
    reader = connect(user, room)
    remove_message(message.id)
    removed = reader.receive("message")["message"]
    assert (removed["is_removed"], removed["text"], removed["version"]) == (True, "", 2)


def test_delivery_runs_no_query_per_recipient(connect, room, user, monkeypatch):
    statements = []
    execute = CursorWrapper.execute

    def record_statement(cursor, sql, params=None):
        statements.append(sql)
        return execute(cursor, sql, params)

    def count_delivery_queries(readers):
        statements.clear()
        send_text(room, user)
        for reader in readers:
            reader.receive("message")
        return len(statements)

    monkeypatch.setattr(CursorWrapper, "execute", record_statement)
    expected_count = count_delivery_queries([connect(user, room)])
    assert count_delivery_queries([connect(user, room) for _ in range(20)]) == expected_count


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_a_block_applies_to_an_open_socket(connect, room, user, other_user, is_user_blocker):
    reader = connect(user, room)
    create_block(user, other_user, is_user_blocker=is_user_blocker)
    send_text(room, other_user, "Hidden")
    send_text(room, user, "Shown")
    assert reader.receive_text() == "Shown"


def test_a_suspension_applies_to_an_open_socket(connect, room, user):
    sender = connect(user, room)
    User.objects.filter(id=user.id).update(suspended_at=user.created_at)
    message_id = sender.send_text(room, "Hello")
    error = sender.receive("error")
    assert (error["code"], error["message_id"]) == ("account_suspended", message_id)


def test_leaving_the_room_closes_an_open_socket(connect, room, user):
    reader = connect(user, room)
    leave_room(room_id=room.id, user_id=user.id)
    assert reader.receive_close_code() == CloseCode.ACCESS_CHANGED


def test_disconnect_user_keeps_other_users_connected(connect, room, user, other_user):
    reader = connect(other_user, room)
    disconnect_user(user.id)
    send_text(room, user, "Still there")
    assert reader.receive_text() == "Still there"


def test_the_leave_event_ends_delivery(connect, room, user):
    other_room = RoomFactory()
    join_room(room_id=other_room.id, user_id=user.id)
    reader = connect(user, room)
    reader.send("leave", conversation_id=room.id)
    reader.join(other_room)
    send_text(room, user, "Left")
    send_text(other_room, user, "Joined")
    assert reader.receive_text() == "Joined"


def test_a_revoked_session_cannot_send(connect, room, user):
    sender = connect(user, room)
    user.sessions.all().delete()
    sender.send_text(room, "Hello")
    assert sender.receive("error")["code"] == "not_a_member"


def test_a_revoked_session_is_closed_at_the_next_heartbeat(connect, room, user, monkeypatch):
    monkeypatch.setattr(consumer, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    reader = connect(user, room)
    reader.receive("heartbeat")
    user.sessions.all().delete()
    assert reader.receive_close_code() == CloseCode.ACCESS_CHANGED


def test_the_socket_closes_when_its_token_expires(connect, user):
    token = AccessToken()
    token["session_id"] = str(Session.objects.create(user=user).id)
    token.set_exp(lifetime=timedelta(seconds=2))
    client = connect()
    client.send("authenticate", token=token)
    assert client.receive_close_code() == CloseCode.UNAUTHENTICATED


@pytest.mark.parametrize(
    ("event_type", "fields"),
    [("authenticate", {"token": "wrong"}), ("join", {"conversation_id": uuid.UUID(int=1)})],
)
def test_the_first_frame_must_hold_a_valid_token(connect, event_type, fields):
    client = connect()
    client.send(event_type, **fields)
    assert client.receive_close_code() == CloseCode.UNAUTHENTICATED


def test_a_socket_that_sends_no_token_is_closed(connect, monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    assert connect().receive_close_code() == CloseCode.UNAUTHENTICATED


@pytest.mark.parametrize(
    "frame",
    ["{", "[]", b"{}", f'{{"text": "{"x" * consumer.MAX_FRAME_LENGTH}"}}'],
    ids=["not JSON", "not an object", "binary", "oversized"],
)
def test_a_malformed_frame_closes_the_socket(connect, user, frame):
    client = connect(user)
    client.websocket.send(frame)
    assert client.receive_close_code() == CloseCode.MALFORMED_FRAME


@pytest.mark.parametrize(
    "text", ["  ", "\0", "x" * (MAX_MESSAGE_LENGTH + 1)], ids=["blank", "null", "long"]
)
def test_invalid_text_is_refused(connect, room, user, text):
    sender = connect(user, room)
    sender.send_text(room, text)
    assert sender.receive("error")["code"] == "invalid"


def test_messages_above_the_rate_are_refused(connect, room, user, monkeypatch):
    monkeypatch.setattr(actions, "MESSAGE_RATE", "2/hour")
    sender = connect(user, room)
    for text in ["One", "Two", "Three"]:
        sender.send_text(room, text)
    assert sender.receive("error")["code"] == "throttled"
    assert Message.objects.count() == 2


def test_presence_is_updated_on_join_and_disconnect(connect, room, user, other_user):
    first_client = connect(user, room)
    second_client = connect(other_user, room)
    while first_client.receive("presence")["here_count"] != 2:
        pass
    second_client.websocket.close()
    while first_client.receive("presence")["here_count"] != 1:
        pass
    assert presence.get_present_user_ids(room.id) == [user.id]


def test_many_joins_schedule_one_presence_event(connect, room, monkeypatch):
    monkeypatch.setattr(presence, "ANNOUNCEMENT_INTERVAL_MS", 3_600_000)
    earlier_announcements = set(pending_announcements)
    for member in UserFactory.create_batch(5):
        join_room(room_id=room.id, user_id=member.id)
        connect(member, room)
    assert len(pending_announcements - earlier_announcements) == 1
