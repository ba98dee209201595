from uuid import UUID

from django.db import connection


def acquire_lock(name: UUID | str) -> None:
    """Wait for the lock `name`, and hold it until the current transaction ends.

    Unlike a row lock, it also covers rows that do not exist yet.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(name)])
