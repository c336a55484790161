from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.social.selectors.comments import get_visible_comments
from ringwear.social.selectors.posts import get_visible_posts
from ringwear.social.serializers.comments import (
    CommentCreateSerializer,
    CommentPageSerializer,
    CommentSerializer,
)
from ringwear.social.services.comments import create_comment, delete_own_comment


class CommentListView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="list_comments",
        parameters=[PageQuerySerializer],
        responses=CommentPageSerializer,
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        """List a post's comments, oldest first."""
        viewer_id = get_user_id(request)
        query = PageQuerySerializer.parse(request.query_params)
        post = get_object_or_404(get_visible_posts(viewer_id), id=post_id)
        comments = get_visible_comments(viewer_id=viewer_id, post_id=post.id)
        comments = comments.select_related("author__avatar")
        page = get_page(comments, sort_field="created_at", is_ascending=True, **query)
        return Response(CommentPageSerializer(page).data)

    @extend_schema(
        operation_id="create_comment",
        request=CommentCreateSerializer,
        responses={201: CommentSerializer},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        fields = CommentCreateSerializer.parse(request.data)
        comment = create_comment(
            author_id=get_user_id(request), post_id=post_id, comment_id=fields.pop("id"), **fields
        )
        return Response(CommentSerializer(comment).data, status=201)


class CommentDetailView(APIView):
    @extend_schema(operation_id="delete_comment", responses={204: None})
    def delete(self, request: Request, comment_id: UUID) -> Response:
        delete_own_comment(author_id=get_user_id(request), comment_id=comment_id)
        return Response(status=204)
