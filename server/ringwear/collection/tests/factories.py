import factory
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory
from ringwear.collection.models import Gear, Record, Spin
from ringwear.collection.services.versions import lock_collection, save_rows


class SyncedRowFactory(factory.django.DjangoModelFactory):
    owner = factory.SubFactory(UserFactory)

    @classmethod
    def _create(cls, model_class, **fields):
        row = model_class(**fields)
        with lock_collection(row.owner_id) as counter:
            save_rows(counter, [row])
        return row


class RecordFactory(SyncedRowFactory):
    class Meta:
        model = Record

    artist = "Ada Marlowe"
    title = "Blue Hours"
    source = "manual"


class GearFactory(SyncedRowFactory):
    class Meta:
        model = Gear

    type = "turntable"
    brand = "Thorens"


class SpinFactory(SyncedRowFactory):
    class Meta:
        model = Spin

    record = factory.SubFactory(RecordFactory, owner=factory.SelfAttribute("..owner"))
    played_at = factory.LazyFunction(timezone.now)
    local_date = factory.LazyAttribute(lambda spin: spin.played_at.date())
