from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import get_page
from ringwear.social.selectors.feed import get_feed_posts
from ringwear.social.selectors.posts import (
    add_post_details,
    get_author_posts,
    get_prompt_answers,
    get_visible_posts,
)
from ringwear.social.serializers.posts import (
    PostCreateSerializer,
    PostLikeSerializer,
    PostPageSerializer,
    PostQuerySerializer,
    PostSerializer,
)
from ringwear.social.services.likes import like_post, unlike_post
from ringwear.social.services.posts import create_post, delete_own_post


def build_post_response(viewer_id: UUID, post_id: UUID, status: int = 200) -> Response:
    post = get_object_or_404(add_post_details(get_visible_posts(viewer_id), viewer_id), id=post_id)
    return Response(PostSerializer(post).data, status=status)


class PostListView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="list_posts", parameters=[PostQuerySerializer], responses=PostPageSerializer
    )
    def get(self, request: Request) -> Response:
        """List the caller's feed, one author's posts or a prompt's answers, newest first."""
        viewer_id = get_user_id(request)
        query = PostQuerySerializer.parse(request.query_params)
        if "author" in query:
            posts = get_author_posts(viewer_id=viewer_id, handle=query.pop("author"))
        elif "prompt_id" in query:
            posts = get_prompt_answers(viewer_id=viewer_id, prompt_id=query.pop("prompt_id"))
        else:
            posts = get_feed_posts(viewer_id=viewer_id, **query)
        page = get_page(add_post_details(posts, viewer_id), sort_field="created_at", **query)
        return Response(PostPageSerializer(page).data)

    @extend_schema(
        operation_id="create_post", request=PostCreateSerializer, responses={201: PostSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = PostCreateSerializer.parse(request.data)
        post = create_post(author_id=get_user_id(request), post_id=fields.pop("id"), **fields)
        return build_post_response(post.author_id, post.id, status=201)


class PostDetailView(APIView):
    @extend_schema(operation_id="get_post", responses=PostSerializer)
    def get(self, request: Request, post_id: UUID) -> Response:
        return build_post_response(get_user_id(request), post_id)

    @extend_schema(operation_id="delete_post", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        delete_own_post(author_id=get_user_id(request), post_id=post_id)
        return Response(status=204)


class PostLikeView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(operation_id="like_post", request=None, responses=PostLikeSerializer)
    def put(self, request: Request, post_id: UUID) -> Response:
        post = like_post(user_id=get_user_id(request), post_id=post_id)
        return Response(PostLikeSerializer({"is_liked": True, "like_count": post.like_count}).data)

    @extend_schema(operation_id="unlike_post", responses={200: PostLikeSerializer})
    def delete(self, request: Request, post_id: UUID) -> Response:
        post = unlike_post(user_id=get_user_id(request), post_id=post_id)
        return Response(PostLikeSerializer({"is_liked": False, "like_count": post.like_count}).data)
