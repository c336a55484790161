import uuid

import pytest

from dev.fake_discogs.catalog.releases import generate_release
from ringwear.catalog.tests.factories import ReleaseFactory

pytestmark = pytest.mark.usefixtures("fake_discogs")

ORIGINAL_ID = 90000010
CD_ID = 90000014


def search_catalog(client, **query):
    return client.get("/catalog/search", query)


def find_release_ids(client, **query):
    return [result["release_id"] for result in search_catalog(client, **query).json()["results"]]


def find_release_with_barcode_length(length):
    releases = (generate_release(release_id) for release_id in range(90000012, 90002012, 10))
    return next(release for release in releases if len(release.barcode) == length)


def test_search_returns_only_vinyl_pressings(client):
    release_ids = find_release_ids(client, q="Ada Marlowe Blue Hours")

    assert ORIGINAL_ID in release_ids
    assert CD_ID not in release_ids


def test_result_describes_its_pressing(client):
    expected = generate_release(90000013)

    results = search_catalog(client, q="Ada Marlowe Blue Hours").json()["results"]

    result = next(result for result in results if result["release_id"] == expected.id)
    assert [result[name] for name in ("year", "country", "catno", "variant", "master_id")] == [
        expected.year,
        expected.country,
        expected.catalog_number,
        expected.variant,
        expected.album.id,
    ]


def test_result_can_be_added_as_a_record(client):
    release_id = find_release_ids(client, q="Ada Marlowe Blue Hours")[0]

    response = client.post("/records", {"id": uuid.uuid4(), "release_id": release_id})

    assert response.json()["artist"] == "Ada Marlowe"


def test_search_fills_empty_fields_and_keeps_stored_ones(client):
    release = ReleaseFactory(id=ORIGINAL_ID, label="Meridian, Meridian Jazz", country="")

    search_catalog(client, q="Ada Marlowe Blue Hours")

    release.refresh_from_db()
    assert release.label == "Meridian, Meridian Jazz"
    assert release.country == generate_release(ORIGINAL_ID).country


def test_cursor_leads_to_other_results(client):
    first_page = search_catalog(client, q="the").json()

    next_ids = find_release_ids(client, q="the", cursor=first_page["next_cursor"])

    assert next_ids
    assert not set(next_ids) & {result["release_id"] for result in first_page["results"]}


def test_page_past_the_end_is_empty(client):
    assert search_catalog(client, q="Blue Hours", cursor="99").json() == {
        "results": [],
        "next_cursor": None,
    }


@pytest.mark.parametrize(("length", "prefix"), [(12, ""), (12, "0"), (13, "")])
def test_barcode_is_found_in_either_form(client, length, prefix):
    release = find_release_with_barcode_length(length)

    assert find_release_ids(client, barcode=prefix + release.barcode) == [release.id]


@pytest.mark.parametrize("query", [{}, {"barcode": "12"}, {"q": "a", "barcode": "12345678"}])
def test_invalid_query_is_refused(client, query):
    assert search_catalog(client, **query).json()["code"] == "invalid"


def test_searches_are_limited_per_user(client):
    status_codes = [search_catalog(client, q="no such record").status_code for _ in range(31)]

    assert status_codes == [200] * 30 + [429]


def test_discogs_failure_is_reported(client, fake_discogs):
    fake_discogs.add_fault(status=500)

    assert search_catalog(client, q="blue").json()["code"] == "catalog_unavailable"


def test_search_without_credentials_is_refused(client, settings):
    settings.DISCOGS_CONSUMER_KEY = settings.DISCOGS_TOKEN = ""

    assert search_catalog(client, q="blue").json()["code"] == "catalog_not_configured"
