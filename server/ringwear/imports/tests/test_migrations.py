"""collection.0006 gives earlier records the key by which an import recognizes them."""

from ringwear.collection.models import Record
from ringwear.imports.services.duplicates import get_pressing_key

DESCRIPTION = {
    "artist": "Zoë Marlowe",
    "title": "Blue Hours",
    "label": "Lantern",
    "catno": "LN-104",
    "variant": "Red",
}


def test_migration_gives_only_imported_records_the_key_of_their_item(migrate_database):
    apps = migrate_database(("collection", "0005_record_artist_indexes"))
    owner = apps.get_model("accounts", "User").objects.create(email="ada@example.com")
    release = apps.get_model("catalog", "Release").objects.create(id=8)
    field_sets = {
        "corrected": {"source": "import", "imported_release_id": 7, "release": release},
        "unmatched": {"source": "import"},
        "deleted": {"source": "import", "deleted": True},
        "manual": {"source": "manual"},
    }
    for version, (notes, fields) in enumerate(field_sets.items(), start=1):
        apps.get_model("collection", "Record").objects.create(
            owner=owner, version=version, notes=notes, **DESCRIPTION, **fields
        )

    migrate_database()

    assert dict(Record.objects.values_list("notes", "imported_pressing_key")) == {
        "corrected": get_pressing_key({"release_id": 7}),
        "unmatched": get_pressing_key(DESCRIPTION),
        "deleted": get_pressing_key(DESCRIPTION),
        "manual": "",
    }
