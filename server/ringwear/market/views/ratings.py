from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.accounts.selectors import get_visible_users
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import get_page
from ringwear.market.selectors.ratings import get_visible_ratings
from ringwear.market.serializers.ratings import (
    RatingCreateSerializer,
    RatingPageSerializer,
    RatingQuerySerializer,
    RatingSerializer,
)
from ringwear.market.services.ratings import create_rating


class RatingListView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="list_ratings",
        parameters=[RatingQuerySerializer],
        responses=RatingPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the ratings that a user has received, newest first."""
        viewer_id = get_user_id(request)
        query = RatingQuerySerializer.parse(request.query_params)
        ratee = get_object_or_404(get_visible_users(viewer_id), handle=query.pop("handle"))
        ratings = get_visible_ratings(viewer_id).filter(ratee=ratee)
        page = get_page(ratings, sort_field="created_at", **query)
        return Response(RatingPageSerializer(page).data)

    @extend_schema(
        operation_id="create_rating",
        request=RatingCreateSerializer,
        responses={201: RatingSerializer},
    )
    def post(self, request: Request) -> Response:
        """Rate the other party of a completed or settled order or trade, once."""
        fields = RatingCreateSerializer.parse(request.data)
        rating = create_rating(rating_id=fields.pop("id"), rater_id=get_user_id(request), **fields)
        return Response(RatingSerializer(rating).data, status=201)
