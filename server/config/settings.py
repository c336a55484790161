"""Production settings. A variable without a default is required."""

from datetime import timedelta
from pathlib import Path
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from django.utils.functional import SimpleLazyObject

from ringwear.common.enum_names import get_enum_names

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parent.parent

SECRET_KEY: str = env.str("SECRET_KEY")
# A Fernet key. It encrypts users' Discogs tokens.
TOKEN_ENCRYPTION_KEY: str = env.str("TOKEN_ENCRYPTION_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
CURRENCY_CODE: str = env.str("CURRENCY_CODE", default="USD")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "drf_spectacular_sidecar",
    "ringwear.media",
    "ringwear.accounts",
    "ringwear.catalog",
    "ringwear.notifications",
    "ringwear.payments",
    "ringwear.collection",
    "ringwear.imports",
    "ringwear.valuations",
    "ringwear.social",
    "ringwear.market",
    "ringwear.chat",
    "ringwear.discovery",
    "ringwear.moderation",
    "ringwear.profiles",
]
MIDDLEWARE = [
    "ringwear.common.logs.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
]
# The API takes bearer tokens and sets no cookie, so it needs neither CSRF nor frame protection.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]
PROXY_COUNT: int = env.int("PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
SECURE_SSL_REDIRECT = PUBLIC_URL.startswith("https://")
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

STATIC_URL = "/static/"
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["OPTIONS"] = {
    "pool": {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10)},
    # Compiling a query, or starting parallel workers for it, takes longer than running it.
    "options": "-c jit=off -c max_parallel_workers_per_gather=0",
    **DATABASES["default"].get("OPTIONS", {}),
}

REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="ringwear")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL: str = env.str("FROM_EMAIL")

MEDIA_BUCKET: str = env.str("MEDIA_BUCKET", default="")
if MEDIA_BUCKET:
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": MEDIA_BUCKET,
                "endpoint_url": env.str("MEDIA_ENDPOINT_URL", default=None),
            },
        },
        "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
    }
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIRECTORY / "var" / "media"))

# Search and account linking need the consumer key and secret. Prices need DISCOGS_TOKEN, the
# personal access token of an account that has completed its seller settings.
DISCOGS_CONSUMER_KEY: str = env.str("DISCOGS_CONSUMER_KEY", default="")
DISCOGS_CONSUMER_SECRET: str = env.str("DISCOGS_CONSUMER_SECRET", default="")
DISCOGS_TOKEN: str = env.str("DISCOGS_TOKEN", default="")
DISCOGS_API_URL: str = env.str("DISCOGS_API_URL", default="https://api.discogs.com")
DISCOGS_AUTHORIZE_URL: str = env.str(
    "DISCOGS_AUTHORIZE_URL", default="https://www.discogs.com/oauth/authorize"
)
DISCOGS_REQUESTS_PER_MINUTE: int = env.int("DISCOGS_REQUESTS_PER_MINUTE", default=60)
DISCOGS_TIMEOUT_SECONDS: float = env.float("DISCOGS_TIMEOUT_SECONDS", default=15)
# Prefixes of the deep links to which a browser flow may return.
APP_URL_PREFIXES: list[str] = env.list("APP_URL_PREFIXES", default=["ringwear://"])

# The dotted path of a PaymentProvider class. Without one, buying is unavailable.
PAYMENT_PROVIDER: str = env.str("PAYMENT_PROVIDER", default="")

SIGN_IN_SENDS_PER_ADDRESS: str = env.str("SIGN_IN_SENDS_PER_ADDRESS", default="5/15 minutes")
SIGN_IN_TRIES_PER_ADDRESS: str = env.str("SIGN_IN_TRIES_PER_ADDRESS", default="15/hour")
SIGN_IN_SENDS_PER_IP: str = env.str("SIGN_IN_SENDS_PER_IP", default="60/hour")
SIGN_IN_TRIES_PER_IP: str = env.str("SIGN_IN_TRIES_PER_IP", default="120/hour")

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["ringwear.accounts.authentication.SessionJWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "ringwear.common.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_SCHEMA_CLASS": "ringwear.common.schema.ApiSchema",
    "EXCEPTION_HANDLER": "ringwear.common.errors.handle_api_exception",
    "NUM_PROXIES": PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Ringwear API",
    "VERSION": "1.0.0",
    "DESCRIPTION": (
        "Sign in with `POST /auth/start` and `POST /auth/verify`, then send the access token as a"
        " bearer token. Lists are `{results, next_cursor}` and errors are `{code, detail, fields}`."
        " A create carries its own `id`, so it can be repeated safely."
    ),
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": SimpleLazyObject(get_enum_names),
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "private": {
            "class": "ringwear.common.logs.PrivateFormatter",
            "format": "%(asctime)s %(levelname)s %(request_id)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "private"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "ringwear": {"level": env.str("LOG_LEVEL", default="INFO")},
        # These two would log whole paths. ringwear.access logs routes instead.
        "django.request": {"level": "ERROR"},
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn": {"handlers": [], "propagate": True},
    },
}
