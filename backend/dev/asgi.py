"""The production application, plus the periodic tasks that celery beat would run."""

import asyncio
from typing import Any

from channels.db import database_sync_to_async

from config import celery_app
from config.asgi import application as production_application
from seatmate.core.body_buffering import Receive, Send


async def repeat_task(task_name: str, interval_seconds: float) -> None:
    run_task = database_sync_to_async(celery_app.tasks[task_name].apply)
    while True:
        await asyncio.sleep(interval_seconds)
        await run_task()


async def run_lifespan(receive: Receive, send: Send) -> None:
    await receive()
    await asyncio.to_thread(celery_app.loader.import_default_modules)
    entries = celery_app.conf.beat_schedule.values()
    tasks = [
        asyncio.create_task(repeat_task(entry["task"], entry["schedule"])) for entry in entries
    ]
    await send({"type": "lifespan.startup.complete"})
    await receive()
    for task in tasks:
        task.cancel()
    await send({"type": "lifespan.shutdown.complete"})


async def application(scope: dict[str, Any], receive: Any, send: Any) -> None:
    if scope["type"] == "lifespan":
        await run_lifespan(receive, send)
    else:
        await production_application(scope, receive, send)  # type: ignore[arg-type]
