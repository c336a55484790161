from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.valuations.selectors.collection_value import get_collection_value
from ringwear.valuations.selectors.history import get_value_history
from ringwear.valuations.selectors.movers import get_movers
from ringwear.valuations.selectors.valuations import get_price_changes, get_valuation_page
from ringwear.valuations.serializers import (
    CollectionValueSerializer,
    MoverQuerySerializer,
    MoversSerializer,
    PriceChangePageSerializer,
    ReleaseValuationSerializer,
    ValuationPageSerializer,
    ValuationQuerySerializer,
    ValueHistorySerializer,
)
from ringwear.valuations.services.suggestions import price_release


class ValuationListView(APIView):
    @extend_schema(
        operation_id="list_valuations",
        parameters=[ValuationQuerySerializer],
        responses=ValuationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the valuations of the caller's releases. A release not yet priced has none."""
        query = ValuationQuerySerializer.parse(request.query_params)
        page = get_valuation_page(owner_id=get_user_id(request), **query)
        return Response(ValuationPageSerializer(page).data)


class ValuationRefreshView(APIView):
    @extend_schema(operation_id="price_release", request=None, responses=ReleaseValuationSerializer)
    def post(self, request: Request, release_id: int) -> Response:
        """Return a release's valuation. Discogs is asked unless it was in the last 6 hours."""
        valuation = price_release(user_id=get_user_id(request), release_id=release_id)
        return Response(ReleaseValuationSerializer(valuation).data)


class PriceChangeListView(APIView):
    @extend_schema(
        operation_id="list_price_changes",
        parameters=[PageQuerySerializer],
        responses=PriceChangePageSerializer,
    )
    def get(self, request: Request, release_id: int) -> Response:
        """List the days on which a release's prices changed, latest first."""
        changes = get_price_changes().filter(release_id=release_id).values()
        query = PageQuerySerializer.parse(request.query_params)
        page = get_page(changes, sort_field="date", **query)
        return Response(PriceChangePageSerializer(page).data)


class CollectionValueView(APIView):
    @extend_schema(operation_id="get_collection_value", responses=CollectionValueSerializer)
    def get(self, request: Request) -> Response:
        return Response(CollectionValueSerializer(get_collection_value(get_user_id(request))).data)


class ValueHistoryView(APIView):
    @extend_schema(operation_id="get_value_history", responses=ValueHistorySerializer)
    def get(self, request: Request) -> Response:
        snapshots = get_value_history(get_user_id(request))
        return Response(ValueHistorySerializer({"snapshots": snapshots}).data)


class MoversView(APIView):
    @extend_schema(
        operation_id="get_movers", parameters=[MoverQuerySerializer], responses=MoversSerializer
    )
    def get(self, request: Request) -> Response:
        """Return the caller's records whose price rose and fell most after the date since."""
        query = MoverQuerySerializer.parse(request.query_params)
        return Response(MoversSerializer(get_movers(owner_id=get_user_id(request), **query)).data)
