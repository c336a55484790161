"""Serves the fake Discogs, payment provider and SMTP server: python -m dev.serve_fakes."""

import logging
import os
from pathlib import Path

from aiosmtpd.controller import Controller
from werkzeug.serving import make_server

from dev import addresses
from dev.fake_discogs.app import create_app
from dev.fake_discogs.state import DEFAULT_REQUESTS_PER_MINUTE, FakeDiscogs
from dev.fake_payments import views as payment_views
from dev.fake_payments.gateway import FakeGateway
from dev.fake_smtp.inbox import Inbox
from dev.fake_smtp.views import create_blueprint


def create_fake_discogs() -> FakeDiscogs:
    collection_path = os.environ.get("FAKE_DISCOGS_COLLECTION_PATH")
    requests_per_minute = os.environ.get("FAKE_DISCOGS_REQUESTS_PER_MINUTE")
    return FakeDiscogs(
        addresses.FAKE_SERVICES_URL,
        requests_per_minute=int(requests_per_minute or DEFAULT_REQUESTS_PER_MINUTE),
        collection_path=Path(collection_path) if collection_path else None,
    )


def serve_fakes() -> None:
    # One log line per cover request would bury the printed mail.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    inbox = Inbox()
    app = create_app(create_fake_discogs())
    app.register_blueprint(create_blueprint(inbox))
    gateway = FakeGateway(f"{addresses.FAKE_SERVICES_URL}{payment_views.URL_PREFIX}")
    app.register_blueprint(payment_views.create_blueprint(gateway))
    smtp_server = Controller(
        inbox,
        hostname=addresses.LOOPBACK_HOST,
        port=addresses.SMTP_PORT,
        server_hostname="localhost",
    )
    smtp_server.start()
    try:
        make_server(
            addresses.BIND_HOST, addresses.FAKE_SERVICES_PORT, app, threaded=True
        ).serve_forever()
    finally:
        smtp_server.stop()


if __name__ == "__main__":
    serve_fakes()
