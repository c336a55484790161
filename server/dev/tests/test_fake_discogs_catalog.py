from io import BytesIO

import pytest
import requests
from PIL import Image

from dev.fake_discogs.catalog.releases import (
    FIRST_MISSING_RELEASE_ID,
    append_check_digit,
    generate_release,
)
from dev.tests.discogs_sessions import BLUE_HOURS_ID, BLUE_HOURS_PRICE_PATH


def search_database(session, **parameters):
    return session.get("/database/search", params=parameters).json()["results"]


def test_search_returns_the_vinyl_pressings_of_an_album(server_session):
    results = search_database(
        server_session, q="marlowe blue hours", type="release", format="Vinyl"
    )

    assert [result["title"] for result in results] == ["Ada Marlowe - Blue Hours"] * 4


def test_search_without_a_type_includes_masters(server_session):
    results = search_database(server_session, q="marlowe blue hours")

    assert {result["type"] for result in results} == {"master", "release"}


@pytest.mark.parametrize("query", ["helene", "Северный", "青木", "blp1577"])
def test_search_matches_across_accents_scripts_and_spacing(server_session, query):
    assert search_database(server_session, q=query, type="release")


def test_barcode_finds_its_release(server_session):
    reissue = generate_release(BLUE_HOURS_ID + 2)

    results = search_database(server_session, barcode=reissue.barcode, type="release")

    assert [result["id"] for result in results] == [reissue.id]


@pytest.mark.parametrize("barcode", ["036000291452", "4006381333931"])
def test_check_digit_follows_upc_a_and_ean_13(barcode):
    assert append_check_digit(barcode[:-1]) == barcode


def test_release_outside_the_catalog_has_a_tracklist(server_session):
    assert server_session.get("/releases/381756").json()["tracklist"][0]["position"] == "A1"


def test_release_in_the_missing_range_is_not_found(server_session):
    assert server_session.get(f"/releases/{FIRST_MISSING_RELEASE_ID}").status_code == 404


def test_price_suggestions_cover_eight_grades(server_session):
    suggestions = server_session.get(BLUE_HOURS_PRICE_PATH).json()

    assert len(suggestions) == 8
    assert suggestions["Near Mint (NM or M-)"] == {"currency": "USD", "value": 84}


def test_price_suggestions_need_seller_settings(user_session):
    response = user_session.get(BLUE_HOURS_PRICE_PATH)

    assert response.status_code == 404
    assert response.json()["message"] == "You must fill out your seller settings first."


@pytest.mark.parametrize(("key", "size"), [("uri", 600), ("uri150", 300)])
def test_cover_is_served_to_any_origin(server_session, key, size):
    image_url = server_session.get(f"/releases/{BLUE_HOURS_ID}").json()["images"][0][key]

    response = requests.get(image_url, timeout=30)

    assert Image.open(BytesIO(response.content)).size == (size, size)
    assert response.headers["Access-Control-Allow-Origin"] == "*"
