import pytest

from ringwear.catalog.barcodes import normalize_barcode
from ringwear.catalog.discogs.mapping import (
    is_vinyl,
    parse_release,
    parse_release_details,
    parse_search_result,
)


def parse_fields(**fields):
    return parse_release({"id": 1, **fields})


def test_namesake_number_is_removed_from_artist_and_label():
    release = parse_fields(artists=[{"name": "Cream (2)"}], labels=[{"name": "Matrix (6)"}])

    assert (release.artist, release.label) == ("Cream", "Matrix")


def test_parentheses_in_a_title_are_kept():
    assert parse_fields(title="Live (1975)").title == "Live (1975)"


def test_artists_are_joined_without_the_dangling_joiner():
    artists = [{"name": "A", "join": ","}, {"name": "B", "join": "&"}, {"name": "C", "join": "/"}]

    assert parse_fields(artists=artists).artist == "A, B & C"


@pytest.mark.parametrize(
    ("joined_title", "expected"),
    [
        ("Jackson 5* - ABC", ("Jackson 5", "ABC")),
        ("Cream (2) - Live - Volume II", ("Cream", "Live - Volume II")),
        ("Eno* & Cale (3) - Spinning", ("Eno & Cale", "Spinning")),
        ("N*E*R*D - Fly", ("N*E*R*D", "Fly")),
        ("Untitled", ("", "Untitled")),
    ],
)
def test_search_title_is_split_into_artist_and_title(joined_title, expected):
    release = parse_search_result({"id": 1, "title": joined_title})

    assert (release.artist, release.title) == expected


def test_format_text_becomes_the_variant():
    formats = [{"name": "Vinyl", "text": "Red Translucent"}]

    assert parse_fields(formats=formats).variant == "Red Translucent"


@pytest.mark.parametrize(
    ("formats", "expected"),
    [
        (
            [{"name": "Vinyl", "qty": "2", "descriptions": ["LP", "Album", "Reissue"]}],
            "2xLP, Album, Reissue",
        ),
        ([{"name": "Vinyl", "qty": "1", "descriptions": ['7"']}, {"name": "CD"}], '7" + CD'),
        ([{"name": "Vinyl", "qty": "3"}], "3xVinyl"),
        ([{"name": "All Media", "descriptions": ["Album"]}], "Album"),
    ],
)
def test_formats_are_described_in_one_line(formats, expected):
    assert parse_fields(formats=formats).format == expected


def test_placeholder_values_become_empty():
    release = parse_fields(
        year=0, master_id=0, labels=[{"catno": "none"}], cover_image="https://img/spacer.gif"
    )

    assert (release.year, release.master_id) == (None, None)
    assert (release.catno, release.cover_url) == ("", "")


def test_empty_formats_and_labels_are_accepted():
    release = parse_fields(formats=[], labels=[])

    assert (release.format, release.label) == ("", "")


def test_unknown_genre_is_dropped():
    assert parse_fields(genres=["Polka", "Jazz"]).genres == ["Jazz"]


def test_text_is_cut_to_its_column():
    assert len(parse_fields(title="x" * 900).title) == 500


def test_box_set_that_contains_vinyl_is_vinyl():
    assert is_vinyl({"formats": [{"name": "Box Set"}, {"name": "Vinyl"}]})


def test_cd_is_not_vinyl():
    assert not is_vinyl({"formats": [{"name": "CD"}]})


def test_only_barcode_identifiers_become_barcodes():
    identifiers = [
        {"type": "Barcode", "value": "0 75992-73781 2"},
        {"type": "Barcode", "value": "0075992737812"},
        {"type": "Matrix / Runout", "value": "123456789012"},
    ]

    assert parse_release_details({"id": 1, "identifiers": identifiers}).barcodes == [
        "0075992737812"
    ]


@pytest.mark.parametrize("text", ["LC 6448", "12345", "", "١٢٣٤٥٦٧٨"])
def test_other_text_is_not_a_barcode(text):
    assert normalize_barcode(text) is None


def test_index_track_becomes_a_heading_above_its_sub_tracks():
    rows = [{"type_": "index", "title": "Suite", "sub_tracks": [{"title": "Part 1"}]}]

    tracks = parse_release_details({"id": 1, "tracklist": rows}).tracklist

    assert [(track["title"], track["is_heading"]) for track in tracks] == [
        ("Suite", True),
        ("Part 1", False),
    ]
