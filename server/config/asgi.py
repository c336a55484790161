import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from config.body_limit import limit_body_size

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = limit_body_size(get_asgi_application())

# The consumer imports models, which get_asgi_application has to load first.
from ringwear.chat.realtime.consumer import ChatConsumer  # noqa: E402

# Django's stubs describe `path` only for HTTP views.
socket_routes: list[Any] = [path("chat", ChatConsumer.as_asgi())]  # type: ignore[arg-type]

application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(socket_routes)})
