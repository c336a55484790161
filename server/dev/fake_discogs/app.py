"""The Flask application that serves a FakeDiscogs."""

from flask import Flask

from dev.fake_discogs.state import FakeDiscogs
from dev.fake_discogs.views import api, consent, control, images
from dev.fake_discogs.views.context import EXTENSION_NAME


def create_app(fake: FakeDiscogs) -> Flask:
    app = Flask(__name__)
    app.extensions[EXTENSION_NAME] = fake
    for module in (api, consent, control, images):
        app.register_blueprint(module.blueprint)
    return app
