from contextlib import ExitStack

import pytest

from ringwear.accounts.tests.factories import UserFactory
from ringwear.chat.tests.factories import create_room_with
from ringwear.chat.tests.sockets import open_chat_client, run_server_thread


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def room(user, other_user):
    """A room that `user` and `other_user` have joined."""
    return create_room_with(user, other_user)


@pytest.fixture(scope="session")
def server_url():
    with run_server_thread() as url:
        yield url


@pytest.fixture
def connect(server_url, transactional_db):
    """Opens clients, with the arguments of open_chat_client, until the test ends."""
    with ExitStack() as stack:
        yield lambda *arguments: stack.enter_context(open_chat_client(server_url, *arguments))
