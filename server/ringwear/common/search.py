"""Text search that ignores case, accents and punctuation."""

from typing import Any, TypeVar

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.contrib.postgres.search import TrigramSimilarity, TrigramWordSimilarity
from django.db import connection, transaction
from django.db.models import Func, Q, QuerySet, TextField

Rows = TypeVar("Rows", bound=QuerySet[Any, Any])

# The share of a query's trigrams that a row must have. Two swapped letters in a word of seven
# leave half of them.
MIN_WORD_SIMILARITY = 0.45
# Bounds the ranking work for a query that matches a large part of a table.
MAX_CANDIDATE_COUNT = 200


class SearchText(Func):
    """The words of the given columns in lower case without accents, each after one space."""

    # Created by the migration accounts.0004.
    function = "build_search_text"
    output_field = TextField()


def build_search_index(name: str, search_text: SearchText, condition: Q | None = None) -> GinIndex:
    return GinIndex(OpClass(search_text, name="gin_trgm_ops"), name=name, condition=condition)


def split_search_words(text: str) -> list[str]:
    """Return the words of text, normalized as SearchText normalizes a row's."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT build_search_text(%s)", [text])
        return str(cursor.fetchone()[0]).split()


def build_prefix_filter(words: list[str]) -> Q:
    """Match the rows in whose alias `search_text` each of words starts a word."""
    return Q(*(Q(search_text__contains=f" {word}") for word in words))


def filter_by_words(rows: Rows, *, search_text: SearchText, text: str) -> Rows:
    """Keep the rows in which each word of text starts a word of search_text.

    A blank text keeps every row, and one of only punctuation keeps none.
    """
    if not text.strip():
        return rows
    words = split_search_words(text)
    if not words:
        return rows.none()
    return rows.alias(search_text=search_text).filter(build_prefix_filter(words))


def find_matching_ids(
    rows: QuerySet[Any], *, search_text: SearchText, words: list[str], limit: int
) -> list[Any]:
    """Return the ids of the rows that match words, best first.

    A row matches when each of words starts one of its words. Only when no row does, rows match
    by trigram similarity.
    """
    if not words:
        return []
    rows = rows.alias(search_text=search_text)
    phrase = " ".join(words)

    def rank_candidates(condition: Q) -> list[Any]:
        candidates = rows.filter(condition).values_list(
            "id", TrigramWordSimilarity(phrase, search_text), TrigramSimilarity(search_text, phrase)
        )
        ranking = sorted(
            candidates.order_by()[:MAX_CANDIDATE_COUNT], key=lambda row: (-row[1], -row[2], row[0])
        )
        return [row[0] for row in ranking[:limit]]

    if ids := rank_candidates(build_prefix_filter(words)):
        return ids
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(
            "SELECT set_config('pg_trgm.word_similarity_threshold', %s, true)",
            [str(MIN_WORD_SIMILARITY)],
        )
        return rank_candidates(Q(search_text__trigram_word_similar=phrase))
