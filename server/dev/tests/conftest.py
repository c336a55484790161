import pytest

from dev.tests.discogs_sessions import create_server_session, create_user_session


@pytest.fixture
def server_session(fake_discogs):
    with create_server_session(fake_discogs) as session:
        yield session


@pytest.fixture
def user_session(fake_discogs):
    """A session that is authorized as collector_250."""
    with create_user_session(fake_discogs, "collector_250") as session:
        yield session
