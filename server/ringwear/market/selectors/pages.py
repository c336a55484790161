from typing import Any

from django.db.models import QuerySet


def load_page_rows(page: dict[str, Any], rows: QuerySet[Any]) -> dict[str, Any]:
    """Return page, whose results are dicts with an id, with the models from rows as its results.

    Sorting ids and then joining one page is faster than sorting joined rows.
    """
    ids = [result["id"] for result in page["results"]]
    rows_by_id = rows.in_bulk(ids)
    return {**page, "results": [rows_by_id[row_id] for row_id in ids if row_id in rows_by_id]}
