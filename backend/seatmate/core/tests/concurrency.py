from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(function, arguments):
    """Return function(argument) for each argument, from threads with their own connections."""

    def run_and_release_connection(argument):
        try:
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=8) as executor:
        return list(executor.map(run_and_release_connection, arguments))
