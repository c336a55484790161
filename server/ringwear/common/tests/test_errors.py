def test_missing_token_gives_the_error_body(anonymous_client):
    response = anonymous_client.get("/account")

    assert response.status_code == 401
    assert response.json().keys() == {"code", "detail", "fields"}


def test_unknown_path_gives_the_error_body(anonymous_client):
    assert anonymous_client.get("/unknown").json()["code"] == "not_found"


def test_malformed_json_is_a_parse_error(client):
    response = client.post("/records", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_invalid_list_item_is_reported_under_its_field(client):
    response = client.patch("/account", {"genres": ["Jazz", "Rock", "Polka"]})

    assert response.json()["fields"] == {"genres": ['"Polka" is not a valid choice.']}


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204
