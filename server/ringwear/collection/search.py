"""Word-prefix search over records, which ignores case, accents and punctuation."""

import re
import unicodedata

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db.models import Func, TextField, Value

SEARCHED_FIELD_NAMES = ["artist", "title", "label", "catno", "variant"]
# Combining accents and apostrophes, in a syntax that Python and PostgreSQL share.
IGNORED_CHARACTERS = r"[\u0300-\u036f\u0027\u2019]"


def build_search_vector() -> SearchVector:
    """Return the words of a record, as the search index has them."""
    text = Func(
        *SEARCHED_FIELD_NAMES,
        arg_joiner=" || ' ' || ",
        output_field=TextField(),
        template="normalize(%(expressions)s, NFKD)",
    )
    for pattern, replacement in [(IGNORED_CHARACTERS, ""), (r"[^[:alnum:]]+", " ")]:
        arguments = [text, Value(pattern), Value(replacement), Value("g")]
        text = Func(*arguments, function="regexp_replace", output_field=TextField())
    return SearchVector(text, config="simple")


def build_search_query(text: str) -> SearchQuery:
    """Return the query that needs each word of text to begin a word of the record."""
    plain_text = re.sub(IGNORED_CHARACTERS, "", unicodedata.normalize("NFKD", text))
    prefixes = [f"{word}:*" for word in re.findall(r"[^\W_]+", plain_text)]
    return SearchQuery(" & ".join(prefixes), search_type="raw", config="simple")
