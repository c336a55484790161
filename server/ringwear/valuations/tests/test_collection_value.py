import json

import pytest
from django.conf import settings

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory
from ringwear.valuations.tests.factories import ValuationFactory

VECTORS = json.loads((settings.BASE_DIRECTORY / "test_vectors/value_total.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_total_matches_the_vector(client, user, vector):
    release_ids = {record["release_id"] for record in vector["records"]} - {None}
    releases = {release_id: ReleaseFactory(id=release_id) for release_id in release_ids}
    for valuation in vector["valuations"]:
        ValuationFactory(release=releases[valuation["release_id"]], prices=valuation["prices"])
    for record in vector["records"]:
        RecordFactory(owner=user, **record)

    assert client.get("/collection/value").json() == vector["expected"]


def test_total_omits_deleted_records_and_those_of_other_users(client, user):
    release = ValuationFactory().release
    RecordFactory(owner=user, release=release, media_grade="NM", deleted=True)
    RecordFactory(release=release, media_grade="NM")

    assert client.get("/collection/value").json()["total_value"] == "0.00"


def test_price_in_another_currency_is_not_summed(client, user):
    RecordFactory(owner=user, release=ValuationFactory(currency="EUR").release, media_grade="NM")

    assert client.get("/collection/value").json()["valued_record_count"] == 0
