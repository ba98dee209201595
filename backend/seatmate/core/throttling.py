"""Rate limits in the database: exact under concurrency, and shared between processes."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from seatmate.core.models import AttemptCounter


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
        counter, _ = AttemptCounter.objects.select_for_update().get_or_create(
            key=limit.build_key(identity), defaults={"expires_at": now}
        )
        if counter.expires_at <= now:
            counter.attempt_count = 0
            counter.expires_at = now + limit.window
        if counter.attempt_count >= limit.max_attempts:
            raise Throttled(wait=(counter.expires_at - now).total_seconds())
        counter.attempt_count += 1
        counter.save()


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
