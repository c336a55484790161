from threading import Event

import pytest

from ringwear.collection.errors import OwnerDeletedError
from ringwear.collection.services.versions import lock_collection
from ringwear.collection.tests.factories import RecordFactory
from ringwear.common.tests.concurrency import run_concurrently


@pytest.mark.django_db(transaction=True)
def test_writer_that_waits_for_the_accounts_deletion_is_refused():
    record = RecordFactory()
    is_locked = Event()

    def delete_owner():
        with lock_collection(record.owner_id):
            is_locked.set()
            record.owner.delete()

    def write_collection():
        is_locked.wait(timeout=30)
        with lock_collection(record.owner_id):
            pass

    with pytest.raises(OwnerDeletedError):
        run_concurrently(delete_owner, write_collection)
