"""Settings of the server that Playwright starts. It has its own database and files."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES, MEDIA_ROOT

DEBUG = False
ROOT_URLCONF = "dev.e2e_urls"
DATABASES["default"]["NAME"] += "_e2e"
MEDIA_ROOT = MEDIA_ROOT.with_name(DATABASES["default"]["NAME"])
EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler", "level": "ERROR"}},
    "root": {"handlers": ["console"]},
}
