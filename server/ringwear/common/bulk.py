import json
from collections.abc import Sequence
from typing import Any

from django.db import connection
from django.db.models import Model


def insert_rows(rows: Sequence[Model], *, ignore_conflicts: bool = False) -> set[Any]:
    """Insert rows, all of one model, in their order. Return the primary keys inserted.

    The rows travel as one JSON parameter. bulk_create adapts each value separately, which makes
    it several times slower on wide rows. Unlike bulk_create, this calls no field's pre_save and
    sets no generated id on rows.
    """
    if not rows:
        return set()
    options = rows[0]._meta
    fields = [field for field in options.concrete_fields if field is not options.auto_field]
    values = [{field.column: getattr(row, field.attname) for field in fields} for row in rows]
    table = connection.ops.quote_name(options.db_table)
    columns = ", ".join(connection.ops.quote_name(str(field.column)) for field in fields)
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {table} ({columns})"
            f" SELECT {columns} FROM json_populate_recordset(NULL::{table}, %s)"
            f"{' ON CONFLICT DO NOTHING' if ignore_conflicts else ''}"
            f" RETURNING {connection.ops.quote_name(str(options.pk.column))}",
            [json.dumps(values, default=str)],
        )
        inserted_keys = {key for (key,) in cursor.fetchall()}
    for row in rows:
        row._state.adding = False
    return inserted_keys
