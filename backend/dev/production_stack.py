"""Runs the production processes on loopback ports, for integration tests and benchmarks."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from mailbox import Maildir
from pathlib import Path
from typing import TypeVar

import httpx

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent
# What the reverse proxy adds in production.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
UVICORN_OPTIONS = [
    "--no-access-log",
    "--lifespan=off",
    "--ws-max-size=4096",
    "--ws-per-message-deflate=false",
]

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_result: Callable[[], Result], timeout_seconds: float = 90) -> Result:
    """Return the first truthy result. Connection errors count as "not yet"."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(OSError, httpx.TransportError):
            if result := get_result():
                return result
        time.sleep(0.1)
    raise TimeoutError(f"The condition was not met within {timeout_seconds} seconds.")


class ProductionStack:
    """Two servers, a worker, beat, Redis and an SMTP sink, on the database at `database_url`."""

    def __init__(
        self, directory: Path, database_url: str, settings_module: str = "config.settings"
    ) -> None:
        self.directory = directory
        self.server_ports = [find_free_port(), find_free_port()]
        redis_port, smtp_port = find_free_port(), find_free_port()
        self.mailbox = Maildir(directory / "mail")
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self.variables = {
            "DJANGO_SETTINGS_MODULE": settings_module,
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": f"https://127.0.0.1:{self.server_ports[0]}",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "EMAIL_URL": f"smtp://127.0.0.1:{smtp_port}",
            "DEFAULT_FROM_EMAIL": "app@example.com",
            "MEDIA_ROOT": str(directory / "media"),
        }
        python = [sys.executable, "-m"]
        self.commands = {
            "redis": [
                "redis-server",
                "--bind",
                "127.0.0.1",
                "--port",
                str(redis_port),
                "--save",
                "",
            ],
            "smtp": [
                *python,
                "aiosmtpd",
                "--nosetuid",
                f"--listen=127.0.0.1:{smtp_port}",
                "--class=aiosmtpd.handlers.Mailbox",
                str(directory / "mail"),
            ],
            "worker": [*python, "celery", "--app=config", "worker", "--concurrency=2"],
            "beat": [*python, "celery", "--app=config", "beat", f"--schedule={directory}/beat"],
            **{
                f"server-{index}": [
                    *python,
                    "uvicorn",
                    "config.asgi:application",
                    f"--port={port}",
                    *UVICORN_OPTIONS,
                ]
                for index, port in enumerate(self.server_ports)
            },
        }

    def start_process(self, name: str) -> None:
        with (self.directory / f"{name}.log").open("ab") as log_file:
            self.processes[name] = subprocess.Popen(
                self.commands[name],
                cwd=BACKEND_DIRECTORY,
                env=os.environ | self.variables,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill_process(self, name: str) -> None:
        process = self.processes.pop(name)
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def start_all(self) -> None:
        """Start the processes that are not running, and wait for both servers."""
        for name in self.commands.keys() - self.processes.keys():
            self.start_process(name)
        for index in range(len(self.server_ports)):
            with self.create_client(index) as client:
                wait_until(lambda: client.get("/health").is_success)

    def kill_all(self) -> None:
        for name in list(self.processes):
            self.kill_process(name)

    def run_command(self, *arguments: str) -> None:
        subprocess.run(
            [sys.executable, "manage.py", *arguments, "--verbosity=0"],
            cwd=BACKEND_DIRECTORY,
            env=os.environ | self.variables,
            check=True,
        )

    def get_api_url(self, server_index: int, scheme: str = "http") -> str:
        return f"{scheme}://127.0.0.1:{self.server_ports[server_index]}/api/v1"

    def create_client(self, server_index: int = 0) -> httpx.Client:
        return httpx.Client(
            base_url=self.get_api_url(server_index),
            headers=PROXY_HEADERS,
            timeout=30,
            trust_env=False,
        )
