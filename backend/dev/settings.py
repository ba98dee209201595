"""Development settings. They need PostgreSQL, but neither Redis nor SMTP."""

from config.base_settings import *  # noqa: F403
from config.base_settings import BASE_DIR, INSTALLED_APPS, build_database_settings, env

DEBUG = True
SECRET_KEY = "development-only-key-that-production-settings-never-load"
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

DATABASE_URL = env.str("DATABASE_URL", default="postgres:///seatmate")
DATABASES = build_database_settings(DATABASE_URL)
MEDIA_ROOT = BASE_DIR / "media" / DATABASES["default"]["NAME"]

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "dev.channel_layer.ThreadSafeInMemoryChannelLayer",
        "CONFIG": {"group_expiry": 365 * 24 * 3600},
    }
}
CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Bergwind Tours <app@bergwind.example>"

WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
