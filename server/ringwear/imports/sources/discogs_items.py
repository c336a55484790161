"""Turns the items of a Discogs collection page into import items."""

from datetime import UTC, datetime
from typing import Any

from ringwear.catalog.discogs.grades import MEDIA_GRADES_BY_NAME, SLEEVE_GRADES_BY_NAME
from ringwear.catalog.discogs.mapping import Json, clean_text, is_vinyl
from ringwear.catalog.models import PRESSING_FIELD_NAMES, Release
from ringwear.collection.models import MAX_NOTES_LENGTH
from ringwear.imports.items import ImportItem

# Discogs' own placeholders. The API and the CSV import refuse a record without these two fields.
DEFAULT_ARTIST = "Unknown Artist"
DEFAULT_TITLE = "Untitled"


def find_field_ids(collection_fields: list[Json]) -> dict[str, int]:
    """Return the ids of the user's fields for media_grade, sleeve_grade and notes, if they exist.

    Users can redefine the fields, so each is recognised by its options or its name.
    """
    field_ids: dict[str, int] = {}
    for field in collection_fields:
        name = clean_text(field.get("name")).lower()
        options = set(field.get("options") or [])
        if options & MEDIA_GRADES_BY_NAME.keys():
            is_sleeve = "sleeve" in name or "No Cover" in options
            field_ids.setdefault("sleeve_grade" if is_sleeve else "media_grade", field["id"])
        elif name == "notes":
            field_ids.setdefault("notes", field["id"])
    return field_ids


def parse_item(data: Json, release: Release, field_ids: dict[str, int]) -> ImportItem:
    values_by_id = {note["field_id"]: note.get("value") for note in data.get("notes") or []}
    values = {name: clean_text(values_by_id.get(field_id)) for name, field_id in field_ids.items()}
    record_fields: dict[str, Any] = {
        **{name: getattr(release, name) for name in PRESSING_FIELD_NAMES},
        "artist": release.artist or DEFAULT_ARTIST,
        "title": release.title or DEFAULT_TITLE,
        "release_id": release.id,
        "media_grade": MEDIA_GRADES_BY_NAME.get(values.get("media_grade", "")),
        "sleeve_grade": SLEEVE_GRADES_BY_NAME.get(values.get("sleeve_grade", "")),
        "notes": values.get("notes", "")[:MAX_NOTES_LENGTH],
    }
    if date_added := parse_date_added(data):
        record_fields["created_at"] = date_added
    return ImportItem(
        key=str(data["instance_id"]),
        record_fields=record_fields,
        is_vinyl=is_vinyl(data["basic_information"]),
    )


def parse_date_added(data: Json) -> datetime | None:
    try:
        return datetime.fromisoformat(data.get("date_added") or "").astimezone(UTC)
    except ValueError:
        return None
