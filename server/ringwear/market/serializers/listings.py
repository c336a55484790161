from uuid import UUID

from rest_framework import serializers

from ringwear.accounts.serializers import RatedUserSerializer
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.pagination import PageQuerySerializer, PageSerializer
from ringwear.common.serializers import MoneyField, PlainSerializer
from ringwear.market.models.listings import MAX_PRICE, MIN_PRICE, Listing, ListingKind, ListingState
from ringwear.market.selectors.listings import (
    ListingSort,
    find_listing_order_id,
    find_listing_trade_id,
)
from ringwear.market.serializers.fields import CountryField, DistinctIdsField
from ringwear.media.serializers import MediaSerializer
from ringwear.valuations.serializers import ReleaseValuationSerializer

MIN_PHOTO_COUNT = 2
MAX_PHOTO_COUNT = 12
MAX_SHIPPING_PRICE = 1000
MAX_CONDITION_NOTES_LENGTH = 1000


class ListingSummarySerializer(PlainSerializer):
    """What a list shows of a listing. The grades are null only on a withdrawn listing."""

    id = serializers.UUIDField()
    seller = RatedUserSerializer()
    kind = serializers.ChoiceField(ListingKind.choices)
    state = serializers.ChoiceField(ListingState.choices)
    price = MoneyField(allow_null=True)
    shipping_price = MoneyField()
    currency = serializers.CharField()
    country = serializers.CharField()
    created_at = serializers.DateTimeField()
    record_id = serializers.UUIDField()
    release_id = serializers.IntegerField(source="record.release_id", allow_null=True)
    artist = serializers.CharField(source="record.artist")
    title = serializers.CharField(source="record.title")
    cover_url = serializers.CharField(source="record.release.cover_url", allow_null=True)
    thumbnail_url = serializers.CharField(source="record.release.thumbnail_url", allow_null=True)
    media_grade = serializers.ChoiceField(
        MediaGrade.choices, source="record.media_grade", allow_null=True
    )
    sleeve_grade = serializers.ChoiceField(
        SleeveGrade.choices, source="record.sleeve_grade", allow_null=True
    )


class MarketQuerySerializer(PageQuerySerializer):
    sort = serializers.ChoiceField(ListingSort.choices, default=ListingSort.NEWEST)


class ListingPageSerializer(PageSerializer):
    results = ListingSummarySerializer(many=True)


class ListingSerializer(ListingSummarySerializer):
    revision = serializers.CharField(help_text="Changes whenever a term of the listing does.")
    is_own = serializers.SerializerMethodField()
    order_id = serializers.SerializerMethodField(
        help_text="The listing's open order, if the caller is a party to it."
    )
    trade_id = serializers.SerializerMethodField(
        help_text="The caller's open proposal or accepted trade for the listing."
    )
    condition_notes = serializers.CharField()
    photos = MediaSerializer(many=True)
    label = serializers.CharField(source="record.label")  # type: ignore[assignment]
    catno = serializers.CharField(source="record.catno")
    year = serializers.IntegerField(source="record.year", allow_null=True)
    pressing_country = serializers.CharField(source="record.country")
    format = serializers.CharField(source="record.format")
    variant = serializers.CharField(source="record.variant")
    genres = serializers.ListField(
        child=serializers.ChoiceField(GENRE_CHOICES), source="record.genres"
    )
    valuation = ReleaseValuationSerializer(source="record.release.valuation", allow_null=True)

    def get_is_own(self, listing: Listing) -> bool:
        return bool(listing.seller_id == self.context["user_id"])

    def get_order_id(self, listing: Listing) -> UUID | None:
        return find_listing_order_id(listing, self.context["user_id"])

    def get_trade_id(self, listing: Listing) -> UUID | None:
        return find_listing_trade_id(listing, self.context["user_id"])


class ListingTermsSerializer(PlainSerializer):
    kind = serializers.ChoiceField(ListingKind.choices)
    price = MoneyField(
        min_value=MIN_PRICE,
        max_value=MAX_PRICE,
        allow_null=True,
        required=False,
        help_text="Required unless kind is trade.",
    )
    shipping_price = MoneyField(max_value=MAX_SHIPPING_PRICE)
    country = CountryField()
    photo_ids = DistinctIdsField(min_length=MIN_PHOTO_COUNT, max_length=MAX_PHOTO_COUNT)
    condition_notes = serializers.CharField(
        max_length=MAX_CONDITION_NOTES_LENGTH, allow_blank=True, required=False
    )
    media_grade = serializers.ChoiceField(
        MediaGrade.choices, required=False, help_text="Regrades the record."
    )
    sleeve_grade = serializers.ChoiceField(
        SleeveGrade.choices, required=False, help_text="Regrades the record."
    )


class ListingCreateSerializer(ListingTermsSerializer):
    id = serializers.UUIDField()
    record_id = serializers.UUIDField()
