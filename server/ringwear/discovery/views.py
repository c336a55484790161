from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.discovery.selectors.search import search_everything
from ringwear.discovery.selectors.suggestions import get_suggestions
from ringwear.discovery.serializers import (
    SearchQuerySerializer,
    SearchResultsSerializer,
    SuggestionsSerializer,
)

SEARCH_RATE = "240/minute"


class SuggestionsView(APIView):
    @extend_schema(operation_id="get_suggestions", responses=SuggestionsSerializer)
    def get(self, request: Request) -> Response:
        """Return the pressings, collectors and rooms that match the caller's taste, best first."""
        return Response(SuggestionsSerializer(get_suggestions(get_user_id(request))).data)


class SearchView(APIView):
    @extend_schema(
        operation_id="search_everything",
        parameters=[SearchQuerySerializer],
        responses=SearchResultsSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return the best matches among the stored releases, the collectors and the rooms."""
        query = SearchQuerySerializer.parse(request.query_params)
        viewer_id = get_user_id(request)
        enforce_rate_limit(SEARCH_RATE, action="search_everything", subject=viewer_id)
        results = search_everything(viewer_id=viewer_id, text=query["q"])
        return Response(SearchResultsSerializer(results).data)
