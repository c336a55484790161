import csv
import io
from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.models import PRESSING_FIELD_NAMES
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.tests.factories import RecordFactory
from ringwear.imports.csv_files.cells import escape_formula, unescape_formula
from ringwear.imports.tests.csv_factories import import_csv
from ringwear.imports.tests.factories import get_skipped_counts
from ringwear.valuations.tests.factories import ValuationFactory, build_prices

RECORD_FIELD_NAMES = [
    *PRESSING_FIELD_NAMES,
    "release_id",
    "source",
    "created_at",
    "media_grade",
    "sleeve_grade",
    "notes",
    "shelf_location",
    "purchase_price",
    "purchase_currency",
]


def export_csv(client):
    return client.get("/collection/export").content


def export_rows(client):
    return list(csv.DictReader(io.StringIO(export_csv(client).decode("utf-8-sig"), newline="")))


def list_records(user):
    return list(get_owned_records(user.id).order_by("created_at").values(*RECORD_FIELD_NAMES))


def import_into_new_account(content):
    new_user = UserFactory()
    import_csv(create_client(new_user), content)
    return list_records(new_user)


def test_manual_record_survives_the_round_trip(user, client):
    RecordFactory(
        owner=user,
        release=None,
        source="manual",
        artist="Трио (2)",
        title="Été",
        label="Arc, Arc",
        catno="none",
        year=1961,
        country="Latvia",
        format='Shellac, 10"',
        variant="Red",
        genres=["Folk, World, & Country", "Funk / Soul"],
        media_grade="G+",
        sleeve_grade="None",
        notes='Line one\r\n"Line" two; three',
        shelf_location="A3",
        purchase_price=Decimal("0.00"),
        purchase_currency="USD",
    )

    assert import_into_new_account(export_csv(client)) == list_records(user)


def test_extra_copies_survive_the_round_trip(user, client):
    release = ReleaseFactory(genres=[], country="")
    RecordFactory.create_batch(3, owner=user, release=release)

    assert import_into_new_account(export_csv(client)) == list_records(user)


@pytest.mark.parametrize("notes", ["=1+1", "+44", "-worn", "@shop", "'Round midnight", "'=1"])
def test_formula_like_notes_survive_the_round_trip(user, client, notes):
    RecordFactory(owner=user, notes=notes)

    assert import_into_new_account(export_csv(client))[0]["notes"] == notes


def test_formula_is_exported_as_text(user, client):
    RecordFactory(owner=user, title="=1+1")

    assert export_rows(client)[0]["Title"] == "'=1+1"


@settings(derandomize=True)
@given(strategies.text("'=+-@ a"))
def test_formula_escaping_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text


def test_second_import_of_an_export_adds_nothing(user, client):
    RecordFactory.create_batch(2, owner=user, release=ReleaseFactory())
    RecordFactory.create_batch(2, owner=user, release=None, title="Home Tape")
    content = export_csv(client)
    new_user = UserFactory()

    import_csv(create_client(new_user), content)
    import_csv(create_client(new_user), content)

    assert len(list_records(new_user)) == 4


@pytest.fixture
def manual_export(db):
    """Another user's export of one manual record."""
    return export_csv(create_client(RecordFactory(release=None, source="manual").owner))


def test_restored_manual_record_stays_deleted_in_the_next_import(user, client, manual_export):
    import_csv(client, manual_export)
    client.delete(f"/records/{get_owned_records(user.id).get().id}")

    import_csv(client, manual_export)

    assert get_skipped_counts(client) == {"removed_earlier": 1}


def test_restored_manual_record_is_already_owned_after_a_catalog_match(user, client, manual_export):
    import_csv(client, manual_export)
    record = get_owned_records(user.id).get()
    client.patch(f"/records/{record.id}", {"release_id": ReleaseFactory().id})

    import_csv(client, manual_export)

    assert get_skipped_counts(client) == {"already_owned": 1}


def test_import_restores_a_deleted_record_that_no_import_added(user, client):
    record = RecordFactory(owner=user, release=None, source="manual")
    content = export_csv(client)
    client.delete(f"/records/{record.id}")

    import_csv(client, content)

    assert len(list_records(user)) == 1


def test_price_in_another_currency_is_not_imported(user, client):
    RecordFactory(owner=user, purchase_price=Decimal(9), purchase_currency="EUR")

    assert import_into_new_account(export_csv(client))[0]["purchase_price"] is None


def test_export_has_the_value_at_the_media_grade(user, client):
    record = RecordFactory(owner=user, release=ReleaseFactory(), media_grade="NM")
    ValuationFactory(release=record.release, prices=build_prices({"M": "80.00", "NM": "70.00"}))

    [row] = export_rows(client)

    assert (row["Value"], row["Value Currency"]) == ("70.00", "USD")


def test_export_omits_deleted_records_and_those_of_other_users(user, client):
    RecordFactory(owner=user, deleted=True)
    RecordFactory()

    assert export_rows(client) == []
