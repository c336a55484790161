from typing import Any
from uuid import UUID

from ringwear.chat.selectors.rooms import get_rooms
from ringwear.discovery.selectors.collectors import suggest_collectors
from ringwear.discovery.selectors.pressings import suggest_pressings
from ringwear.discovery.selectors.rooms import suggest_rooms
from ringwear.discovery.selectors.taste import get_taste

JOINED_ROOM_COUNT = 5


def get_suggestions(viewer_id: UUID) -> dict[str, Any]:
    """Return the fields of SuggestionsSerializer, from the current data."""
    taste = get_taste(viewer_id)
    joined_rooms = get_rooms(viewer_id).filter(memberships__user_id=viewer_id)
    return {
        "pressings": suggest_pressings(taste),
        "collectors": suggest_collectors(taste),
        "rooms": suggest_rooms(taste),
        "joined_rooms": joined_rooms.order_by("-memberships__created_at")[:JOINED_ROOM_COUNT],
    }
