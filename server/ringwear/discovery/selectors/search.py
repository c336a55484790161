from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, TextField
from django.db.models.functions import Cast

from ringwear.accounts.models import USER_SEARCH_TEXT, User
from ringwear.accounts.selectors import get_visible_users
from ringwear.catalog.models import RELEASE_SEARCH_TEXT, Release
from ringwear.chat.models import Room
from ringwear.chat.selectors.rooms import get_rooms
from ringwear.common.pagination import load_rows_in_order
from ringwear.common.search import SearchText, find_matching_ids, split_search_words
from ringwear.discovery.selectors.releases import get_release_summaries
from ringwear.social.selectors.follows import build_is_following

RESULT_COUNT = 40
# Only moderators create rooms, so they are few enough to scan without an index.
ROOM_SEARCH_TEXT = SearchText("name", "topic", Cast("genres", TextField()))


def search_everything(*, viewer_id: UUID, text: str) -> dict[str, Any]:
    """Return the fields of SearchResultsSerializer."""
    words = split_search_words(text)

    def find_ids(rows: QuerySet[Any], search_text: SearchText) -> list[Any]:
        return find_matching_ids(rows, search_text=search_text, words=words, limit=RESULT_COUNT)

    release_ids = find_ids(Release.objects.all(), RELEASE_SEARCH_TEXT)
    user_ids = find_ids(get_visible_users(viewer_id).exclude(id=viewer_id), USER_SEARCH_TEXT)
    room_ids = find_ids(Room.objects.all(), ROOM_SEARCH_TEXT)
    is_following = build_is_following(follower_id=viewer_id, followee_id=OuterRef("id"))
    users = User.objects.select_related("avatar").annotate(is_following=is_following)
    return {
        "releases": load_rows_in_order(get_release_summaries(), release_ids),
        "collectors": load_rows_in_order(users, user_ids),
        "rooms": load_rows_in_order(get_rooms(viewer_id), room_ids),
    }
