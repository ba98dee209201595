from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)
