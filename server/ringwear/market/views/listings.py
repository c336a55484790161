from uuid import UUID

from django.shortcuts import get_object_or_404
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.market.filters import MarketFilter, OwnListingFilter
from ringwear.market.models.listings import Listing
from ringwear.market.selectors import listings as selectors
from ringwear.market.serializers.listings import (
    ListingCreateSerializer,
    ListingPageSerializer,
    ListingSerializer,
    ListingTermsSerializer,
    MarketQuerySerializer,
)
from ringwear.market.services import listings as services


def build_listing_response(request: Request, listing_id: UUID, status: int = 200) -> Response:
    user_id = get_user_id(request)
    listing = get_object_or_404(selectors.get_listing_details(user_id), id=listing_id)
    return Response(ListingSerializer(listing, context={"user_id": user_id}).data, status=status)


class FilteredListingView(GenericAPIView[Listing]):
    filter_backends = (DjangoFilterBackend,)
    # Names the model for the OpenAPI generator.
    queryset = Listing.objects.none()


class ListingListView(FilteredListingView):
    permission_classes = (CanParticipate,)
    filterset_class = MarketFilter

    @extend_schema(
        operation_id="list_listings",
        filters=True,
        parameters=[MarketQuerySerializer],
        responses=ListingPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the active listings. Both price orders put trade-only listings last."""
        query = MarketQuerySerializer.parse(request.query_params)
        listings = self.filter_queryset(selectors.get_market_listings(get_user_id(request)))
        return Response(ListingPageSerializer(selectors.get_market_page(listings, **query)).data)

    @extend_schema(
        operation_id="create_listing",
        request=ListingCreateSerializer,
        responses={201: ListingSerializer},
    )
    def post(self, request: Request) -> Response:
        terms = ListingCreateSerializer.parse(request.data)
        listing_id = terms.pop("id")
        services.create_listing(
            seller_id=get_user_id(request),
            listing_id=listing_id,
            record_id=terms.pop("record_id"),
            terms=terms,
        )
        return build_listing_response(request, listing_id, status=201)


class OwnListingListView(FilteredListingView):
    filterset_class = OwnListingFilter

    @extend_schema(
        operation_id="list_own_listings",
        filters=True,
        parameters=[PageQuerySerializer],
        responses=ListingPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the caller's listings, newest first."""
        query = PageQuerySerializer.parse(request.query_params)
        listings = self.filter_queryset(selectors.get_own_listings(get_user_id(request)))
        page = get_page(
            selectors.load_listing_summaries(listings), sort_field="created_at", **query
        )
        return Response(ListingPageSerializer(page).data)


class ListingDetailView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(operation_id="get_listing", responses=ListingSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        return build_listing_response(request, listing_id)

    @extend_schema(
        operation_id="update_listing", request=ListingTermsSerializer, responses=ListingSerializer
    )
    def patch(self, request: Request, listing_id: UUID) -> Response:
        terms = ListingTermsSerializer.parse(request.data, partial=True)
        services.update_listing(seller_id=get_user_id(request), listing_id=listing_id, terms=terms)
        return build_listing_response(request, listing_id)

    @extend_schema(operation_id="withdraw_listing", responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        listing = get_object_or_404(selectors.get_own_listings(get_user_id(request)), id=listing_id)
        services.withdraw_listing(listing_id=listing.id)
        return Response(status=204)
