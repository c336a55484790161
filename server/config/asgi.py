import os

from django.core.asgi import get_asgi_application

from config.body_limit import limit_body_size

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = limit_body_size(get_asgi_application())
