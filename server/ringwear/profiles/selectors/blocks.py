from typing import Any
from uuid import UUID

from ringwear.accounts.models import Block
from ringwear.common.pagination import get_page


def get_block_page(*, blocker_id: UUID, limit: int, cursor: str | None = None) -> dict[str, Any]:
    blocks = Block.objects.filter(blocker_id=blocker_id).select_related("blocked__avatar")
    page = get_page(blocks, sort_field="created_at", limit=limit, cursor=cursor)
    return {**page, "results": [block.blocked for block in page["results"]]}
