import uuid

import pytest
from rest_framework.test import APIClient

from dev.fake_payments.gateway import use_in_process_gateway
from ringwear.accounts.tests.factories import UserFactory, create_client


@pytest.fixture(autouse=True)
def _isolate_redis_keys(settings):
    settings.REDIS_KEY_PREFIX = f"ringwear-test-{uuid.uuid4()}"


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def client(user):
    """An API client that is signed in as `user`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def fake_payments(settings):
    """An empty FakeGateway that is the payment provider."""
    with use_in_process_gateway() as gateway:
        yield gateway
