"""Search over the catalog, with the parameters of GET /database/search."""

import re
import unicodedata
from collections.abc import Mapping
from functools import cache

from dev.fake_discogs.catalog.albums import CATALOG_MASTER_IDS
from dev.fake_discogs.catalog.releases import Pressing, Release, generate_release, get_release_id


def normalize_text(text: str) -> str:
    """Return text in lower case, without accents, spaces or punctuation."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text).casefold())


def build_search_fields(release: Release) -> dict[str, str]:
    """Return the normalized text that each search parameter is matched against."""
    texts = {
        "artist": release.album.artist,
        "release_title": release.album.title,
        "label": release.label,
        "catno": release.catalog_number,
        "barcode": release.barcode,
        "year": str(release.year),
        "country": release.country,
        "genre": release.album.genre,
        "format": " ".join([release.format_name, *release.descriptions, release.variant]),
    }
    fields = {name: normalize_text(text) for name, text in texts.items()}
    return {**fields, "q": " ".join(fields.values())}


@cache
def build_search_index() -> list[tuple[Release, dict[str, str]]]:
    releases = (
        generate_release(get_release_id(master_id, pressing))
        for master_id in CATALOG_MASTER_IDS
        for pressing in Pressing
    )
    return [(release, build_search_fields(release)) for release in releases]


def search_releases(parameters: Mapping[str, str]) -> list[Release]:
    """Return the releases that contain every word of every parameter; barcode matches exactly."""
    matches = build_search_index()
    for name in matches[0][1].keys() & parameters.keys():
        if name == "barcode":
            barcode = normalize_text(parameters[name])
            matches = [match for match in matches if match[1][name] == barcode]
            continue
        for word in map(normalize_text, parameters[name].split()):
            matches = [match for match in matches if word in match[1][name]]
    return [release for release, _ in matches]
