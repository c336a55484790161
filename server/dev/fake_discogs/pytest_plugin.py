"""The fake_discogs fixture. The package's docstring shows how to use it."""

from collections.abc import Iterator
from threading import Thread
from typing import Any

import pytest
from flask import Flask
from werkzeug.serving import make_server

from dev.fake_discogs.app import create_app
from dev.fake_discogs.state import FakeDiscogs

# Not imported from dev.addresses, which must load after the pytest settings have set DEV_HOST.
LOOPBACK_HOST = "127.0.0.1"


@pytest.fixture(scope="session")
def running_fake_discogs() -> Iterator[FakeDiscogs]:
    # The fake needs its own URL, which is known only once the server has bound a free port.
    server = make_server(LOOPBACK_HOST, 0, Flask(__name__), threaded=True)
    fake = FakeDiscogs(f"http://{LOOPBACK_HOST}:{server.port}")
    server.app = create_app(fake)
    Thread(target=server.serve_forever, daemon=True).start()
    yield fake
    server.shutdown()


@pytest.fixture
def fake_discogs(running_fake_discogs: FakeDiscogs, settings: Any) -> Iterator[FakeDiscogs]:
    """A fake in its initial state, with the Discogs settings pointing at it."""
    settings.DISCOGS_API_URL = running_fake_discogs.url
    settings.DISCOGS_AUTHORIZE_URL = f"{running_fake_discogs.url}/oauth/authorize"
    yield running_fake_discogs
    running_fake_discogs.reset()
