from decimal import Decimal

import factory

from ringwear.accounts.tests.factories import UserFactory
from ringwear.collection.tests.factories import RecordFactory
from ringwear.market.models.listings import Listing, ListingPhoto
from ringwear.media.tests.factories import MediaFactory

DEFAULT_PRICE = Decimal("20.00")
MARKET_STATES = {"active": "listed", "reserved": "reserved", "sold": "none", "withdrawn": "none"}


class ListingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Listing

    seller = factory.SubFactory(UserFactory)
    record = factory.SubFactory(
        RecordFactory,
        owner=factory.SelfAttribute("..seller"),
        media_grade="VG+",
        sleeve_grade="VG",
    )
    kind = "both"
    price = factory.LazyAttribute(
        lambda listing: None if listing.kind == "trade" else DEFAULT_PRICE
    )
    shipping_price = Decimal("5.00")
    currency = "USD"
    country = "NL"

    @classmethod
    def _create(cls, model_class, **fields):
        listing = super()._create(model_class, **fields)
        listing.record.market_state = MARKET_STATES[listing.state]
        listing.record.save(update_fields=["market_state"])
        for media in MediaFactory.create_batch(2, owner=listing.seller):
            ListingPhoto.objects.create(listing=listing, media=media)
        return listing
