import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://app.example.com",
    "DATABASE_URL": "postgres:///seatmate",
    "REDIS_URL": "redis://redis.example.com:6379/0",
    "EMAIL_URL": "smtp://smtp.example.com:25",
    "DEFAULT_FROM_EMAIL": "app@example.com",
    "MEDIA_ROOT": "/var/lib/seatmate/media",
}


def run_command(arguments, variables):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={**os.environ, **variables},
        capture_output=True,
        text=True,
    )


def run_deploy_check(**overrides):
    arguments = ["check", "--deploy", "--fail-level=WARNING", "--settings=config.settings"]
    return run_command(arguments, {**PRODUCTION_VARIABLES, **overrides})


def test_production_settings_pass_the_deploy_check():
    result = run_deploy_check()

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "REDIS_URL", "EMAIL_URL"])
def test_production_refuses_to_start_without_a_variable(name):
    assert f"Set the environment variable {name}" in run_deploy_check(**{name: ""}).stderr


def test_unreachable_development_database_names_the_variable(tmp_path):
    variables = {"DATABASE_URL": f"postgres:///seatmate?host={tmp_path}"}

    result = run_command(["prepare_database", "--settings=dev.settings"], variables)

    assert result.stderr.startswith("CommandError")
    assert "DATABASE_URL" in result.stderr
