from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from rest_framework.exceptions import ValidationError

from ringwear.accounts.errors import HandleTakenError
from ringwear.accounts.models import User
from ringwear.media.selectors import get_own_media


def update_user(*, user_id: UUID, changes: dict[str, Any]) -> User:
    if changes.get("avatar_id"):
        get_own_media(owner_id=user_id, media_id=changes["avatar_id"])
    try:
        with transaction.atomic():
            user = User.objects.select_for_update(no_key=True).get(id=user_id)
            for field_name, value in changes.items():
                setattr(user, field_name, value)
            if user.setup_completed and not (user.handle and user.genres):
                raise ValidationError({"setup_completed": ["Requires handle and genres."]})
            user.save()
    except IntegrityError as error:
        raise HandleTakenError from error
    return user
