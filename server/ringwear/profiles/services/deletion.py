from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from ringwear.accounts.models import SignInCode, User
from ringwear.chat.services.erasure import erase_chat_activity
from ringwear.collection.services.versions import lock_collection
from ringwear.market.services.erasure import erase_market_activity
from ringwear.media.models import Media
from ringwear.moderation.services.erasure import erase_reports
from ringwear.profiles.errors import DeletionBlockedError
from ringwear.profiles.models import PendingFileDeletion
from ringwear.profiles.selectors.deletion import get_deletion_blockers
from ringwear.profiles.tasks import delete_pending_files
from ringwear.social.services.erasure import erase_likes


def delete_account(user_id: UUID) -> None:
    """Delete user_id and their data in one transaction, or raise DeletionBlockedError.

    The on_delete of each foreign key does most of it. The erase functions do what a cascade cannot.
    """
    # Every order and trade is created and changed under the collection locks of both parties.
    with lock_collection(user_id):
        if get_deletion_blockers(user_id):
            raise DeletionBlockedError
        # While this lock is held, no other transaction can commit a new reference to the user.
        user = get_object_or_404(User.objects.select_for_update(), id=user_id)
        erase_reports(user_id)
        erase_likes(user_id)
        erase_chat_activity(user_id)
        erase_market_activity(user_id)
        schedule_file_deletion(user_id)
        SignInCode.objects.filter(email=user.email).delete()
        user.delete()


def schedule_file_deletion(owner_id: UUID) -> None:
    keys = Media.objects.filter(owner_id=owner_id).values_list("key", flat=True)
    PendingFileDeletion.objects.bulk_create(PendingFileDeletion(media_key=key) for key in keys)
    transaction.on_commit(lambda: delete_pending_files.delay(), robust=True)
