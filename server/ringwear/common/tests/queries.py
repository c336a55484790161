from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(client, path):
    """Return the number of SQL queries that a successful GET of path runs."""
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)
