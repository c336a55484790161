"""The cover images of i.discogs.com."""

from io import BytesIO

from flask import Blueprint, Response
from PIL import Image

from dev.fake_discogs.covers.rendering import render_cover_jpeg

blueprint = Blueprint("images", __name__, url_prefix="/images")


@blueprint.after_request
def add_headers(response: Response) -> Response:
    # The browser preview draws covers on a canvas to capture share cards, which needs CORS.
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Cache-Control"] = "public, max-age=86400"
    return response


@blueprint.get("/<int:master_id>-<any('300', '600'):size>.jpg")
def get_cover(master_id: int, size: str) -> Response:
    return Response(render_cover_jpeg(master_id, int(size)), mimetype="image/jpeg")


@blueprint.get("/spacer.gif")
def get_spacer() -> Response:
    output = BytesIO()
    Image.new("P", (1, 1)).save(output, "GIF", transparency=0)
    return Response(output.getvalue(), mimetype="image/gif")
