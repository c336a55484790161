"""Serves a web export of the app on METRO_PORT: python -m dev.serve_web_export DIRECTORY."""

import logging
import sys
from pathlib import Path

from flask import Flask, Response
from werkzeug.exceptions import NotFound
from werkzeug.serving import make_server

from dev.addresses import LOOPBACK_HOST, METRO_PORT


def create_app(export_directory: Path) -> Flask:
    app = Flask(__name__, static_folder=export_directory, static_url_path="")

    @app.get("/status")
    def get_status() -> str:
        """Answer the readiness check that Metro answers."""
        return "running"

    @app.errorhandler(NotFound)
    def serve_app_page(error: NotFound) -> Response:
        """Leave every path that is not a file to the app's router."""
        return app.send_static_file("index.html")

    return app


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    export_app = create_app(Path(sys.argv[1]).resolve())
    make_server(LOOPBACK_HOST, METRO_PORT, export_app, threaded=True).serve_forever()
