"""Keyset pagination on (sort value, id), which stays correct when many sort values tie."""

from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework import serializers
from rest_framework.exceptions import ValidationError
from rest_framework.fields import get_attribute

from ringwear.common.serializers import PlainSerializer

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 200


class PageQuerySerializer(PlainSerializer):
    cursor = serializers.CharField(required=False, max_length=500)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


class PageSerializer(PlainSerializer):
    """One page of a list."""

    next_cursor = serializers.CharField(allow_null=True)


def get_cursor_signer(rows: QuerySet[Any, Any], sort_field: str) -> signing.Signer:
    return signing.Signer(salt=f"{rows.model._meta.label}.{sort_field}")


def order_from_cursor(
    rows: QuerySet[Any, Any],
    *,
    sort_field: str,
    cursor: str | None = None,
    is_ascending: bool = False,
) -> QuerySet[Any, Any]:
    """Return the rows that come after cursor, in order. No row may have a null sort_field."""
    after, direction = ("gt", "") if is_ascending else ("lt", "-")
    if cursor:
        try:
            sort_value, row_id = get_cursor_signer(rows, sort_field).unsign_object(cursor)
        except signing.BadSignature as error:
            raise ValidationError({"cursor": ["Not a cursor of this list."]}) from error
        rows = rows.filter(
            Q(**{f"{sort_field}__{after}e": sort_value}),
            Q(**{f"{sort_field}__{after}": sort_value}) | Q(**{f"id__{after}": row_id}),
        )
    return rows.order_by(f"{direction}{sort_field}", f"{direction}id")


def get_page(
    rows: QuerySet[Any, Any],
    *,
    sort_field: str,
    limit: int,
    cursor: str | None = None,
    is_ascending: bool = False,
) -> dict[str, Any]:
    """Return `{results, next_cursor}`. rows yields models or dicts."""
    rows = order_from_cursor(rows, sort_field=sort_field, cursor=cursor, is_ascending=is_ascending)
    results = list(rows[: limit + 1])
    if len(results) <= limit:
        return {"results": results, "next_cursor": None}
    last_position = [str(get_attribute(results[limit - 1], [name])) for name in (sort_field, "id")]
    next_cursor = get_cursor_signer(rows, sort_field).sign_object(last_position)
    return {"results": results[:limit], "next_cursor": next_cursor}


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
