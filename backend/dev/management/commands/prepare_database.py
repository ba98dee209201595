import shutil
from argparse import ArgumentParser
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

REMEDY = """Check that PostgreSQL is running and that DATABASE_URL points to it.
The default is postgres:///seatmate; set another in backend/.env, for example:
  DATABASE_URL=postgres://user:password@localhost:5432/seatmate
If the role is missing or may not create databases, run as a PostgreSQL superuser:
  createuser --createdb ROLE"""


class Command(BaseCommand):
    help = "Creates the development database if it is missing, and migrates it."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Delete all data and files first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        try:
            create_database(connection.settings_dict["NAME"], reset=reset)
        except psycopg.Error as error:
            raise CommandError(f"{str(error).splitlines()[0]}\n{REMEDY}") from error
        call_command("migrate", verbosity=0)


def create_database(name: str, *, reset: bool) -> None:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    identifier = sql.Identifier(name)
    with psycopg.connect(**parameters, autocommit=True, connect_timeout=5) as server:
        if reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
