import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.chat.tests.factories import RoomFactory
from ringwear.common.tests.queries import count_queries
from ringwear.social.tests.factories import FollowFactory, create_block


def search_text(client, text):
    return client.get("/search", {"q": text}).json()


def find_titles(client, text):
    return [release["title"] for release in search_text(client, text)["releases"]]


def test_one_search_finds_releases_collectors_and_rooms(client):
    ReleaseFactory(title="Zydeco Nights")
    UserFactory(handle="zydeco_zoe")
    RoomFactory(name="Zydeco")

    results = search_text(client, "zydeco")

    assert [len(results[kind]) for kind in ("releases", "collectors", "rooms")] == [1, 1, 1]


@pytest.mark.parametrize(
    "text",
    ["marl", "HOURS ada", "meridian", "mr-4021", "mr4021", "marlwoe", "marlow blu huors", "Ádà"],
)
def test_release_is_found(client, text):
    ReleaseFactory()
    ReleaseFactory(artist="Modul 4", title="Kreuz", label="Ton", catno="T 1")

    assert find_titles(client, text) == ["Blue Hours"]


@pytest.mark.parametrize(
    ("title", "text"),
    [("Été à Tromsø", "ete a tromso"), ("Don\u2019t Go", "dont"), ("Группа крови", "КРОВИ")],
)
def test_accents_case_and_apostrophes_are_ignored(client, title, text):
    ReleaseFactory(title=title)

    assert find_titles(client, text) == [title]


def test_whole_word_outranks_a_prefix(client):
    ReleaseFactory(title="Embers")
    ReleaseFactory(title="Ember")

    assert find_titles(client, "ember") == ["Ember", "Embers"]


def test_exact_match_leaves_out_similar_words(client):
    ReleaseFactory(title="Undertow")
    ReleaseFactory(title="Undertone")

    assert find_titles(client, "undertow") == ["Undertow"]


@pytest.mark.parametrize("text", ["%", "_", "\\", "'); --"])
def test_punctuation_alone_matches_nothing(client, text):
    ReleaseFactory()

    assert search_text(client, text) == {"releases": [], "collectors": [], "rooms": []}


@pytest.mark.parametrize("text", ["", "a" * 201, "a\x00b"])
def test_invalid_text_is_refused(client, text):
    assert client.get("/search", {"q": text}).status_code == 400


def test_room_is_found_by_genre(client):
    room = RoomFactory(genres=["Latin"])

    assert room.name in [result["name"] for result in search_text(client, "latin")["rooms"]]


def test_followed_collector_is_found_despite_a_typo(client, user):
    FollowFactory(follower=user, followee=UserFactory(handle="theo_digs"))

    [collector] = search_text(client, "@teo_digs")["collectors"]

    assert (collector["handle"], collector["is_following"]) == ("theo_digs", True)


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_block_hides_a_collector(client, user, is_user_blocker):
    create_block(user, UserFactory(handle="theo_digs"), is_user_blocker=is_user_blocker)

    assert search_text(client, "theo_digs")["collectors"] == []


def test_suspended_collector_is_hidden(client):
    UserFactory(handle="theo_digs", suspended_at=timezone.now())

    assert search_text(client, "theo_digs")["collectors"] == []


def test_query_count_does_not_grow_with_the_results(client):
    def create_matches(count):
        ReleaseFactory.create_batch(count, title="Collector")
        UserFactory.create_batch(count)
        RoomFactory.create_batch(count, topic="For the collector.")

    create_matches(1)
    query_count = count_queries(client, "/search?q=collector")
    create_matches(19)

    assert count_queries(client, "/search?q=collector") == query_count


def test_both_release_queries_can_use_the_trigram_index(client):
    with CaptureQueriesContext(connection) as queries:
        search_text(client, "marlwoe")
    statements = [query["sql"] for query in queries if 'FROM "catalog_release"' in query["sql"]]

    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")
        plans = [str(cursor.execute(f"EXPLAIN {sql}").fetchall()) for sql in statements]

    assert ["release_search" in plan for plan in plans] == [True, True]
