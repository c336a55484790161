import django_filters as filters
from django.db.models import QuerySet

from ringwear.catalog.models import MAX_RELEASE_ID
from ringwear.collection.models import SEARCHED_FIELD_NAMES
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.grades import MediaGrade
from ringwear.common.search import SearchText, filter_by_words
from ringwear.market.models.listings import Listing, ListingKind, ListingState

Listings = QuerySet[Listing]

LISTING_SEARCH_TEXT = SearchText(*(f"record__{name}" for name in SEARCHED_FIELD_NAMES))


class MarketFilter(filters.FilterSet):
    q = filters.CharFilter(
        method="filter_by_text",
        max_length=200,
        help_text="Beginnings of words in the artist, title, label, catno or variant.",
    )
    genre = filters.MultipleChoiceFilter(choices=GENRE_CHOICES, method="filter_by_genres")
    min_grade = filters.ChoiceFilter(
        choices=MediaGrade.choices,
        method="filter_by_min_grade",
        help_text="The worst media_grade to include.",
    )
    min_price = filters.NumberFilter("price", "gte")
    max_price = filters.NumberFilter("price", "lte")
    kind = filters.ChoiceFilter(
        choices=ListingKind.choices,
        method="filter_by_kind",
        help_text="A listing of kind both matches every value.",
    )
    seller = filters.CharFilter("seller__handle", max_length=20, help_text="A handle.")
    release_id = filters.NumberFilter("record__release_id", min_value=1, max_value=MAX_RELEASE_ID)

    def filter_by_text(self, listings: Listings, name: str, text: str) -> Listings:
        return filter_by_words(listings, search_text=LISTING_SEARCH_TEXT, text=text)

    def filter_by_genres(self, listings: Listings, name: str, genres: list[str]) -> Listings:
        return listings.filter(record__genres__overlap=genres)

    def filter_by_min_grade(self, listings: Listings, name: str, grade: str) -> Listings:
        grades = MediaGrade.values[: MediaGrade.values.index(grade) + 1]
        return listings.filter(record__media_grade__in=grades)

    def filter_by_kind(self, listings: Listings, name: str, kind: str) -> Listings:
        return listings.filter(kind__in=[kind, ListingKind.BOTH])


class OwnListingFilter(filters.FilterSet):
    state = filters.MultipleChoiceFilter(choices=ListingState.choices, distinct=False)
    record_id = filters.UUIDFilter()
