"""Serves openapi.yaml and a Redoc page that renders it, with no third-party host."""

from pathlib import Path

from django.conf import settings
from django.contrib.staticfiles import finders
from django.http import HttpRequest, HttpResponse
from django.urls import path

REDOC_SCRIPT = "drf_spectacular_sidecar/redoc/bundles/redoc.standalone.js"
PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Ringwear API</title>
<style>body { margin: 0 }</style>
<redoc spec-url="/docs/openapi.yaml"></redoc>
<script src="/docs/redoc.js"></script>
"""


def serve_page(request: HttpRequest) -> HttpResponse:
    # Redoc would load its logo from its maker's CDN.
    return HttpResponse(PAGE, headers={"Content-Security-Policy": "img-src 'self' data:"})


def serve_schema(request: HttpRequest) -> HttpResponse:
    schema = (settings.BASE_DIRECTORY / "openapi.yaml").read_bytes()
    return HttpResponse(schema, content_type="application/yaml")


def serve_script(request: HttpRequest) -> HttpResponse:
    script = Path(str(finders.find(REDOC_SCRIPT))).read_bytes()
    return HttpResponse(script, content_type="text/javascript")


urlpatterns = [
    path("docs", serve_page),
    path("docs/openapi.yaml", serve_schema),
    path("docs/redoc.js", serve_script),
]
