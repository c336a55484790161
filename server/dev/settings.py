"""Development settings: the production settings, pointed at local servers and the fakes."""

import os
from urllib.parse import urlsplit

from dev.addresses import API_URL, FAKE_SERVICES_URL, SMTP_PORT

os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1:5432/ringwear")

DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "development-only-secret-key-development-only-secret-key",
    "TOKEN_ENCRYPTION_KEY": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
    "PUBLIC_URL": API_URL,
    "ALLOWED_HOSTS": "*",
    "LOG_LEVEL": "WARNING",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": urlsplit(os.environ["DATABASE_URL"]).path.lstrip("/"),
    "EMAIL_URL": f"smtp://127.0.0.1:{SMTP_PORT}",
    "FROM_EMAIL": "Ringwear <hello@ringwear.example>",
    "DISCOGS_CONSUMER_KEY": "fake-consumer-key",
    "DISCOGS_CONSUMER_SECRET": "fake-consumer-secret",
    "DISCOGS_TOKEN": "fake-server-token",
    "DISCOGS_API_URL": FAKE_SERVICES_URL,
    "DISCOGS_AUTHORIZE_URL": f"{FAKE_SERVICES_URL}/oauth/authorize",
    "PAYMENT_PROVIDER": "dev.fake_payments.client.FakePaymentProvider",
    "APP_URL_PREFIXES": "ringwear://,exp://,http://",
}
for variable_name, default_value in DEFAULT_ENVIRONMENT.items():
    os.environ.setdefault(variable_name, default_value)

from config import settings as production_settings  # noqa: E402
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "dev"]
FAKE_PAYMENTS_URL = f"{FAKE_SERVICES_URL}/payments"
# The browser preview runs on another origin. A phone needs no CORS headers.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Date"]
# The preview reads the URL of its consent popup, which this header would prevent.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
# Unlike production's formatter, the default one shows exception messages.
LOGGING = {
    **production_settings.LOGGING,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
}
