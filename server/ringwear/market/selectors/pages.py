from typing import Any

from django.db.models import QuerySet


def load_page_rows(page: dict[str, Any], rows: QuerySet[Any]) -> dict[str, Any]:
    """Return page, whose results are dicts with an id, with the models from rows as its results.

    Sorting ids and then joining one page is faster than sorting joined rows.
    """
    ids = [result["id"] for result in page["results"]]
    return {**page, "results": load_rows_in_order(rows, ids)}


def load_rows_in_order(rows: QuerySet[Any], ids: list[Any]) -> list[Any]:
    """Return the models of rows in the order of ids. An id without a row is left out."""
    rows_by_id = rows.in_bulk(ids)
    return [rows_by_id[row_id] for row_id in ids if row_id in rows_by_id]
