from concurrent.futures import ThreadPoolExecutor, wait
from datetime import UTC, datetime, timedelta

import time_machine

from dev.tests.discogs_sessions import BLUE_HOURS_ID, BLUE_HOURS_PRICE_PATH, fetch_page


def test_request_over_the_limit_gets_429(fake_discogs, user_session):
    fake_discogs.requests_per_minute = 2

    responses = [fetch_page(user_session) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[0].headers["X-Discogs-Ratelimit-Remaining"] == "1"


def test_rate_window_admits_a_request_a_minute_later(fake_discogs, user_session):
    fake_discogs.requests_per_minute = 1
    fetch_page(user_session)

    with time_machine.travel(datetime.now(UTC) + timedelta(seconds=61)):
        assert fetch_page(user_session).status_code == 200


def test_fault_applies_to_its_page_count_times(fake_discogs, user_session):
    fake_discogs.add_fault(endpoint="collection", page=2, status=500, count=1)

    assert [fetch_page(user_session, page).status_code for page in (1, 2, 2)] == [200, 500, 200]


def test_fault_for_one_account_does_not_affect_another(fake_discogs, user_session):
    fake_discogs.add_fault(username="collector_450", status=500)

    assert fetch_page(user_session).status_code == 200


def test_stalled_page_is_served_when_the_fault_is_removed(fake_discogs, user_session):
    fault = fake_discogs.add_fault(page=1, stall=True)
    with ThreadPoolExecutor() as executor:
        pending_response = executor.submit(fetch_page, user_session)
        assert not wait([pending_response], timeout=0.2).done

        fake_discogs.remove_fault(fault.id)

        assert pending_response.result().status_code == 200


def test_price_can_be_set_in_another_currency_over_http(server_session):
    price = {"release_id": BLUE_HOURS_ID, "near_mint_price": 40, "currency": "EUR"}
    server_session.post("/control/prices", json=price)

    suggestions = server_session.get(BLUE_HOURS_PRICE_PATH).json()

    assert suggestions["Near Mint (NM or M-)"] == {"currency": "EUR", "value": 40}


def test_request_log_is_filtered_over_http(user_session):
    user_session.get("/oauth/identity")
    fetch_page(user_session, page=2)

    response = user_session.post("/control/requests/search", json={"endpoint": "collection"})

    assert [(entry["page"], entry["status"]) for entry in response.json()["requests"]] == [(2, 200)]


def test_unknown_fault_attribute_is_refused(server_session):
    assert server_session.post("/control/faults", json={"pgae": 2}).status_code == 400


def test_reset_restores_removed_items(fake_discogs):
    fake_discogs.remove_item("collector_250")

    fake_discogs.reset()

    assert len(fake_discogs.accounts["collector_250"].items) == 250
