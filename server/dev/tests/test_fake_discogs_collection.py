import json

import pytest

from dev.fake_discogs.accounts import RECORDED_USERNAME, load_recorded_account
from dev.tests.discogs_sessions import create_user_session, fetch_page


@pytest.mark.parametrize(
    ("username", "item_count", "distinct_vinyl_count"),
    [
        ("collector_0", 0, 0),
        ("collector_250", 250, 250),
        ("collector_450", 450, 432),
        ("collector_10000", 10_000, 10_000),
    ],
)
def test_account_has_its_stated_size(fake_discogs, username, item_count, distinct_vinyl_count):
    items = fake_discogs.accounts[username].items
    vinyl_ids = {
        item["id"] for item in items if item["basic_information"]["formats"][0]["name"] == "Vinyl"
    }

    assert (len(items), len(vinyl_ids)) == (item_count, distinct_vinyl_count)


def test_realistic_account_has_the_irregularities_of_real_data(fake_discogs):
    releases = [item["basic_information"] for item in fake_discogs.accounts["collector_450"].items]

    assert any(release["year"] == 0 for release in releases)
    assert any(release["cover_image"].endswith("/spacer.gif") for release in releases)
    assert any(release["artists"][0]["name"].endswith(" (2)") for release in releases)
    assert any(release["labels"][0]["catno"] == "none" for release in releases)


def test_pages_return_every_item_in_the_order_added(fake_discogs, user_session):
    pages = [fetch_page(user_session, page).json()["releases"] for page in (1, 2, 3)]

    assert [item for page in pages for item in page] == fake_discogs.accounts["collector_250"].items


def test_page_size_is_clamped_to_100(user_session):
    assert len(fetch_page(user_session, per_page=500).json()["releases"]) == 100


def test_page_past_the_end_is_not_found(user_session):
    assert fetch_page(user_session, page=4).status_code == 404


def test_empty_collection_has_one_page(fake_discogs):
    response = fetch_page(create_user_session(fake_discogs, "collector_0"), username="collector_0")

    assert response.json()["pagination"]["pages"] == 1


def test_removal_between_pages_shifts_the_next_page(fake_discogs, user_session):
    expected_item = fake_discogs.accounts["collector_250"].items[101]
    fake_discogs.remove_item("collector_250", index=0, after_page=1)

    fetch_page(user_session, page=1)

    assert fetch_page(user_session, page=2).json()["releases"][0] == expected_item


def test_recorded_release_keeps_its_own_data(fake_discogs, server_session, tmp_path):
    item = {"id": 42, "basic_information": {"id": 42, "title": "Recorded Title"}}
    collection_path = tmp_path / "page.json"
    collection_path.write_text(json.dumps({"releases": [item]}))

    fake_discogs.add_account(load_recorded_account(collection_path))

    assert fake_discogs.accounts[RECORDED_USERNAME].items == [item]
    assert server_session.get("/releases/42").json()["title"] == "Recorded Title"
