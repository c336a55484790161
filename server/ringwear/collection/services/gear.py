from datetime import datetime
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from ringwear.collection.models import Gear
from ringwear.collection.selectors import get_owned_gear
from ringwear.collection.services.versions import (
    apply_edit,
    clamp_edit_time,
    is_repeated_create,
    lock_collection,
    mark_deleted,
    save_rows,
)
from ringwear.media.selectors import get_own_media

PRIVATE_FIELD_NAMES = ["brand", "model", "notes", "photo"]


def create_gear(
    *, owner_id: UUID, gear_id: UUID, fields: dict[str, Any], edited_at: datetime | None = None
) -> None:
    with lock_collection(owner_id) as counter:
        if is_repeated_create(Gear, row_id=gear_id, owner_id=owner_id):
            return
        check_photo(owner_id, fields)
        gear = Gear(id=gear_id, owner_id=owner_id, created_at=clamp_edit_time(edited_at), **fields)
        save_rows(counter, [gear])


def update_gear(
    *, owner_id: UUID, gear_id: UUID, changes: dict[str, Any], edited_at: datetime | None = None
) -> None:
    with lock_collection(owner_id) as counter:
        gear = get_object_or_404(get_owned_gear(owner_id), id=gear_id)
        check_photo(owner_id, changes)
        apply_edit(gear, changes, clamp_edit_time(edited_at))
        save_rows(counter, [gear])


def delete_gear(*, owner_id: UUID, gear_id: UUID) -> None:
    with lock_collection(owner_id) as counter:
        gear = get_object_or_404(Gear, owner_id=owner_id, id=gear_id)
        mark_deleted(gear, PRIVATE_FIELD_NAMES)
        save_rows(counter, [gear])


def check_photo(owner_id: UUID, fields: dict[str, Any]) -> None:
    if fields.get("photo_id"):
        get_own_media(owner_id=owner_id, media_id=fields["photo_id"])
