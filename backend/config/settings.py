"""Production settings. Every variable in .env.example is required."""

from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import BASE_DIR, build_database_settings, env


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the environment variable {name}; see .env.example.")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
DATABASES = build_database_settings(get_required_variable("DATABASE_URL"))

REDIS_URL = get_required_variable("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        # RedisChannelLayer drops events in a burst and expires groups after one day.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")

MEDIA_ROOT = get_required_variable("MEDIA_ROOT")
STATIC_ROOT = BASE_DIR / "staticfiles"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# Uvicorn derives the scheme and the client address from the reverse proxy's X-Forwarded headers.
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 31_536_000
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "seatmate.core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # These have handlers of their own, which would print exceptions unredacted.
    "loggers": {
        name: {"handlers": [], "propagate": True, "level": "WARNING"}
        for name in ("django", "uvicorn", "uvicorn.error")
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
}
