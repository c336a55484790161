"""Catalog data in the JSON shapes of the Discogs API. base_url is the fake's own address."""

from typing import Any

from dev.fake_discogs.catalog.albums import generate_tracks
from dev.fake_discogs.catalog.releases import Release

JsonObject = dict[str, Any]

# Discogs suggests each grade's price as a fixed ratio of the Near Mint price.
GRADE_PRICE_RATIOS = {
    "Mint (M)": 95 / 85,
    "Near Mint (NM or M-)": 1.0,
    "Very Good Plus (VG+)": 65 / 85,
    "Very Good (VG)": 45 / 85,
    "Good Plus (G+)": 25 / 85,
    "Good (G)": 15 / 85,
    "Fair (F)": 10 / 85,
    "Poor (P)": 5 / 85,
}
GRADES = list(GRADE_PRICE_RATIOS)

MEDIA_FIELD_ID, SLEEVE_FIELD_ID, NOTES_FIELD_ID = 1, 2, 3
FIELD_ATTRIBUTES: dict[int, JsonObject] = {
    MEDIA_FIELD_ID: {"name": "Media Condition", "type": "dropdown", "options": GRADES},
    SLEEVE_FIELD_ID: {
        "name": "Sleeve Condition",
        "type": "dropdown",
        "options": ["Generic", "No Cover", *GRADES],
    },
    NOTES_FIELD_ID: {"name": "Notes", "type": "textarea", "lines": 3},
}
DEFAULT_FIELDS = [
    {"id": field_id, "position": field_id, "public": False, **attributes}
    for field_id, attributes in FIELD_ATTRIBUTES.items()
]


def build_basic_information(release: Release, base_url: str) -> JsonObject:
    album = release.album
    release_format = {
        "name": release.format_name,
        "qty": str(album.disc_count),
        "descriptions": list(release.descriptions),
        **({"text": release.variant} if release.variant else {}),
    }
    image_url = f"{base_url}/images/{album.id}"
    spacer_url = f"{base_url}/images/spacer.gif"
    return {
        "id": release.id,
        "master_id": album.id,
        "master_url": f"{base_url}/masters/{album.id}",
        "resource_url": f"{base_url}/releases/{release.id}",
        "thumb": f"{image_url}-300.jpg" if release.has_image else "",
        "cover_image": f"{image_url}-600.jpg" if release.has_image else spacer_url,
        "title": album.title,
        "year": release.year,
        "formats": [release_format],
        "artists": [
            {
                "id": album.artist_id,
                "name": album.artist + album.artist_suffix,
                "anv": "",
                "join": "",
                "role": "",
                "tracks": "",
            }
        ],
        "labels": [{"name": release.label, "catno": release.catalog_number}],
        "genres": [album.genre],
        "styles": [album.style],
    }


def build_identifiers(release: Release) -> list[JsonObject]:
    runout = f"{release.album.catalog_number.replace(' ', '-')}-A{release.id % 10 + 1}"
    identifiers = [{"type": "Matrix / Runout", "value": runout, "description": "Side A, etched"}]
    if not release.barcode:
        return identifiers
    barcode = release.barcode
    printed_barcode = f"{barcode[0]} {barcode[1:7]} {barcode[7:]}"
    return [
        {"type": "Barcode", "value": printed_barcode, "description": "Text"},
        {"type": "Barcode", "value": barcode, "description": "Scanned"},
        *identifiers,
    ]


def build_release_payload(
    release: Release, base_url: str, recorded_information: JsonObject | None = None
) -> JsonObject:
    """Return GET /releases/{id}. recorded_information replaces the generated fields it has."""
    information = {**build_basic_information(release, base_url), **(recorded_information or {})}
    cover_url = information.pop("cover_image")
    payload = {
        **information,
        "status": "Accepted",
        "uri": f"https://www.discogs.com/release/{release.id}",
        "country": release.country,
        "identifiers": build_identifiers(release),
        "tracklist": [
            {
                "position": track.position,
                "type_": "track",
                "title": track.title,
                "duration": track.duration,
            }
            for track in generate_tracks(release.album)
        ],
    }
    if information["year"]:
        payload["released"] = str(information["year"])
    if information["thumb"]:
        image = {"type": "primary", "uri": cover_url, "uri150": information["thumb"]}
        payload["images"] = [{**image, "resource_url": cover_url, "width": 600, "height": 600}]
    return payload


def build_search_result(release: Release, base_url: str) -> JsonObject:
    information = build_basic_information(release, base_url)
    shared_keys = ("id", "master_id", "master_url", "resource_url", "thumb", "cover_image")
    return {
        **{key: information[key] for key in shared_keys},
        **({"year": str(release.year)} if release.year else {}),
        "type": "release",
        "title": f"{information['artists'][0]['name']} - {release.album.title}",
        "uri": f"/release/{release.id}",
        "country": release.country,
        "format": [release.format_name, *release.descriptions],
        "formats": information["formats"],
        "format_quantity": release.album.disc_count,
        "label": [release.label],
        "catno": release.catalog_number,
        "genre": information["genres"],
        "style": information["styles"],
        "barcode": [identifier["value"] for identifier in build_identifiers(release)],
    }


def build_master_search_result(release: Release, base_url: str) -> JsonObject:
    """Return the result for release's album, as a search without type=release includes."""
    master_id = release.album.id
    return {
        **build_search_result(release, base_url),
        "type": "master",
        "id": master_id,
        "uri": f"/master/{master_id}",
        "resource_url": f"{base_url}/masters/{master_id}",
    }


def build_price_suggestions(near_mint_price: float | None, currency: str = "USD") -> JsonObject:
    if near_mint_price is None:
        return {}
    return {
        grade: {"currency": currency, "value": near_mint_price * ratio}
        for grade, ratio in GRADE_PRICE_RATIOS.items()
    }
