"""The one mapping from Discogs JSON to Release, for collection pages, search and releases."""

import re
from collections.abc import Iterable
from typing import Any

from ringwear.catalog.barcodes import normalize_barcodes
from ringwear.catalog.models import MAX_YEAR, MIN_YEAR, Release
from ringwear.common.genres import GENRES

Json = dict[str, Any]

VINYL_FORMAT_NAME = "Vinyl"
# A name variation's asterisk or a number that tells namesakes apart, at the end of a name: before
# the end of the text or a word that joins artists. Four digits in parentheses are a year.
NAME_SUFFIX_PATTERN = re.compile(r"(?:\*| \(\d{1,3}\))+(?=$|[\s,])")
# The descriptions that name the disc, which a quantity prefixes: `2xLP`.
DISC_SIZE_PATTERN = re.compile(r'LP|[\d½.]+"')
# NUL, and the unpaired surrogate that JSON holds when a text was cut in the middle of an emoji.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def parse_release(data: Json) -> Release:
    """Return an unsaved Release from a collection item's `basic_information`."""
    labels = data.get("labels") or []
    formats = data.get("formats") or []
    cover_url = parse_image_url(data.get("cover_image"))
    release = Release(
        id=data["id"],
        master_id=data.get("master_id") or None,
        artist=join_artists(data.get("artists") or []),
        title=data.get("title") or "",
        label=join_distinct(clean_name(label.get("name") or "") for label in labels),
        catno=join_distinct(clean_catno(label.get("catno") or "") for label in labels),
        year=parse_year(data.get("year")),
        country=data.get("country") or "",
        format=" + ".join(filter(None, map(describe_format, formats))),
        variant=join_distinct(entry.get("text") or "" for entry in formats),
        genres=[genre for genre in dict.fromkeys(data.get("genres") or []) if genre in GENRES],
        cover_url=cover_url,
        thumbnail_url=parse_image_url(data.get("thumb")) or cover_url,
    )
    fit_text_to_columns(release)
    return release


def parse_search_result(data: Json) -> Release:
    """Return an unsaved Release from a search result, which joins artist and title."""
    artist, separator, title = (data.get("title") or "").partition(" - ")
    # `label` also lists studios and pressing plants; the first entry is the label itself.
    label_name = next(iter(data.get("label") or []), "")
    return parse_release(
        {
            **data,
            "artists": [{"name": artist}] if separator else [],
            "title": title if separator else artist,
            "labels": [{"name": label_name, "catno": data.get("catno")}],
            "genres": data.get("genre"),
        }
    )


def parse_release_details(data: Json) -> Release:
    """Return an unsaved Release from the release resource."""
    images = data.get("images") or [{}]
    cover = next((image for image in images if image.get("type") == "primary"), images[0])
    release = parse_release(
        {**data, "cover_image": cover.get("uri"), "thumb": cover.get("uri150") or data.get("thumb")}
    )
    release.tracklist = parse_tracklist(data.get("tracklist") or [])
    release.identifiers = [
        {name: clean_text(identifier.get(name)) for name in ("type", "value", "description")}
        for identifier in data.get("identifiers") or []
    ]
    release.barcodes = normalize_barcodes(
        identifier["value"] for identifier in release.identifiers if identifier["type"] == "Barcode"
    )
    return release


def is_vinyl(data: Json) -> bool:
    """Return whether any format is vinyl. A release that lists no format is assumed to be."""
    names = [entry.get("name") for entry in data.get("formats") or []]
    return not names or VINYL_FORMAT_NAME in names


def parse_tracklist(rows: list[Json]) -> list[Json]:
    """Flatten rows: an index track becomes a heading that its sub-tracks follow."""
    tracks = []
    for row in rows:
        sub_tracks = row.get("sub_tracks") or []
        track = {name: clean_text(row.get(name)) for name in ("position", "title", "duration")}
        tracks.append({**track, "is_heading": row.get("type_") == "heading" or bool(sub_tracks)})
        tracks.extend(parse_tracklist(sub_tracks))
    return tracks


def join_artists(artists: list[Json]) -> str:
    text = ""
    for artist in artists[:-1]:
        joiner = clean_text(artist.get("join")) or ","
        text += clean_name(artist.get("name") or "") + (", " if joiner == "," else f" {joiner} ")
    # The last artist's `join` can dangle.
    return text + clean_name(artists[-1].get("name") or "") if artists else ""


def describe_format(entry: Json) -> str:
    """Return text such as `2xLP, Album, Reissue` or `CD, Album`."""
    name = entry.get("name") or ""
    terms = list(entry.get("descriptions") or [])
    starts_with_size = bool(terms and DISC_SIZE_PATTERN.fullmatch(terms[0]))
    if name != "All Media" and not (name == VINYL_FORMAT_NAME and starts_with_size):
        terms.insert(0, name)
    quantity = str(entry.get("qty") or "")
    prefix = f"{quantity}x" if terms and quantity.isdecimal() and int(quantity) > 1 else ""
    return prefix + ", ".join(filter(None, terms))


def clean_name(name: str) -> str:
    """Remove the marks that Discogs appends to artist and label names: `Cream (2)`, `Prince*`."""
    return NAME_SUFFIX_PATTERN.sub("", name).strip()


def clean_catno(catno: str) -> str:
    return "" if catno.strip().lower() == "none" else catno


def clean_text(value: object) -> str:
    """Return value as trimmed text that PostgreSQL can store."""
    return UNSTORABLE_CHARACTER_PATTERN.sub("", str(value or "")).strip()


def join_distinct(texts: Iterable[str]) -> str:
    return ", ".join(dict.fromkeys(filter(None, map(str.strip, texts))))


def parse_year(value: object) -> int | None:
    text = clean_text(value)
    return int(text) if text.isdecimal() and MIN_YEAR <= int(text) <= MAX_YEAR else None


def parse_image_url(url: str | None) -> str:
    return "" if not url or url.endswith("/spacer.gif") else url


def fit_text_to_columns(release: Release) -> None:
    for field in Release._meta.fields:
        value = getattr(release, field.attname)
        if isinstance(value, str):
            setattr(release, field.attname, clean_text(value)[: field.max_length])
