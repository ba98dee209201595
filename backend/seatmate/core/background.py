from collections.abc import Callable
from datetime import timedelta
from typing import Any, Protocol

from celery import current_app, shared_task
from django.db import transaction


class BackgroundTask(Protocol):
    def __call__(self, *args: Any, **kwargs: Any) -> Any: ...

    def delay(self, *args: Any, **kwargs: Any) -> Any: ...


def enqueue_task(task: BackgroundTask, *arguments: str | int) -> None:
    """Enqueue `task` after commit. A broker failure is logged and does not fail the request."""
    transaction.on_commit(lambda: task.delay(*arguments), robust=True)


def register_periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], BackgroundTask]:
    """Declare a Celery task that beat runs once per `interval`."""

    def register_task(function: Callable[[], None]) -> BackgroundTask:
        name = f"{function.__module__}.{function.__name__}"
        seconds = interval.total_seconds()
        current_app.conf.beat_schedule[name] = {
            "task": name,
            "schedule": seconds,
            # Runs that queue up while the worker is down are redundant.
            "options": {"expires": seconds},
        }
        return shared_task(name=name)(function)

    return register_task
