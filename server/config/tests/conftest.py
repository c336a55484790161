import pytest

from config.tests.access.scenario import Scenario


@pytest.fixture
def scenario(db, fake_discogs, fake_payments):
    return Scenario(fake_discogs, fake_payments)
