from typing import Any
from uuid import UUID

from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast

from ringwear.accounts.models import USER_SEARCH_TEXT
from ringwear.accounts.selectors import get_visible_users
from ringwear.catalog.models import RELEASE_SEARCH_TEXT
from ringwear.chat.selectors.rooms import get_rooms
from ringwear.common.search import SearchText, find_matching_ids, split_search_words
from ringwear.discovery.selectors.collectors import build_is_following
from ringwear.discovery.selectors.releases import get_release_summaries

RESULT_COUNT = 40
# Only moderators create rooms, so they are few enough to scan without an index.
ROOM_SEARCH_TEXT = SearchText("name", "topic", Cast("genres", TextField()))


def search_everything(*, viewer_id: UUID, text: str) -> dict[str, Any]:
    """Return the fields of SearchResultsSerializer."""
    words = split_search_words(text)

    def find_rows(rows: QuerySet[Any], search_text: SearchText) -> list[Any]:
        ids = find_matching_ids(rows, search_text=search_text, words=words, limit=RESULT_COUNT)
        return sorted(rows.filter(id__in=ids), key=lambda row: ids.index(row.id))

    users = (
        get_visible_users(viewer_id)
        .exclude(id=viewer_id)
        .select_related("avatar")
        .annotate(is_following=build_is_following(viewer_id))
    )
    return {
        "releases": find_rows(get_release_summaries(), RELEASE_SEARCH_TEXT),
        "collectors": find_rows(users, USER_SEARCH_TEXT),
        "rooms": find_rows(get_rooms(viewer_id), ROOM_SEARCH_TEXT),
    }
