"""Rate limits in the database: exact under concurrency, and shared between processes."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.db import connection, transaction
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from seatmate.core.models import AttemptCounter

# One statement creates, restarts or increments a counter, and locks it until the commit.
INCREMENT_SQL = """
    INSERT INTO core_attemptcounter AS counter (key, attempt_count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        attempt_count = CASE WHEN counter.expires_at > %(now)s
            THEN counter.attempt_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > %(now)s
            THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING attempt_count, expires_at
"""


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def build_key(self, identity: object) -> str:
        return salted_hmac(self.name, str(identity), algorithm="sha256").hexdigest()


def get_client_address(request: HttpRequest) -> str:
    return str(request.META.get("REMOTE_ADDR", ""))


@transaction.atomic
def count_attempt(identities: Mapping[RateLimit, object]) -> None:
    """Count one attempt against each limit, or against none and raise Throttled."""
    now = timezone.now()
    for limit, identity in identities.items():
        with connection.cursor() as cursor:
            cursor.execute(
                INCREMENT_SQL,
                {"key": limit.build_key(identity), "now": now, "expires_at": now + limit.window},
            )
            attempt_count, expires_at = cursor.fetchone()
        if attempt_count > limit.max_attempts:
            raise Throttled(wait=(expires_at - now).total_seconds())


@contextmanager
def limit_failures(identities: Mapping[RateLimit, object]) -> Iterator[None]:
    """Count the block as an attempt unless it completes without an exception.

    Must not run inside a transaction, whose rollback would undo the count.
    """
    count_attempt(identities)
    yield
    for limit, identity in identities.items():
        AttemptCounter.objects.filter(key=limit.build_key(identity), attempt_count__gt=0).update(
            attempt_count=F("attempt_count") - 1
        )
