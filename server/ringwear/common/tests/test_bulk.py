import pytest
from django.utils import timezone

from ringwear.catalog.models import Release
from ringwear.common.bulk import insert_rows


def test_values_of_every_type_are_stored_unchanged(db):
    fields = {
        "id": 1,
        "title": "Rock 'n' Roll, 100% \\ \"Ёлка\" 🎵",
        "year": None,
        "genres": ["Folk, World, & Country", "Children's"],
        "tracklist": [{"title": "A", "is_heading": False}],
        "details_fetched_at": timezone.now(),
    }

    insert_rows([Release(**fields)])

    assert Release.objects.values(*fields).get() == fields


@pytest.mark.parametrize("text", ["", "null", "NULL", "{a,b}", "%s", "\\u0000", " a\r\n\t\x1f "])
def test_text_that_resembles_syntax_is_stored_unchanged(db, text):
    fields = {"id": 1, "title": text, "genres": [text], "tracklist": [{"title": text}]}

    insert_rows([Release(**fields)])

    assert Release.objects.values(*fields).get() == fields


def test_conflicting_row_can_be_ignored(db):
    insert_rows([Release(id=1, title="First")])

    insert_rows([Release(id=1, title="Second")], ignore_conflicts=True)

    assert Release.objects.get().title == "First"
