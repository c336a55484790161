import uuid

import pytest
from django.db import connection
from django.db.migrations.executor import MigrationExecutor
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


@pytest.fixture
def migrate_database(db):
    """Empty the database until the test's rollback, and return a function that migrates it.

    The function takes (app label, migration name) pairs, or none for every migration, and returns
    the registry of the models at that point.
    """
    with connection.cursor() as cursor:
        cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")

    def apply_migrations(*targets):
        # A commit would have run the deferred checks of the rows that the test has inserted.
        connection.check_constraints()
        executor = MigrationExecutor(connection)
        return executor.migrate(list(targets) or executor.loader.graph.leaf_nodes()).apps

    return apply_migrations
