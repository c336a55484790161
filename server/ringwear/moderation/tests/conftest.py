import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client


@pytest.fixture
def moderator(db):
    return UserFactory(role="moderator")


@pytest.fixture
def moderator_client(moderator):
    return create_client(moderator)
