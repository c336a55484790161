from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.social.models import Prompt
from ringwear.social.selectors.posts import get_prompt_answers
from ringwear.social.selectors.prompts import get_published_prompts
from ringwear.social.serializers.prompts import (
    DailyPromptQuerySerializer,
    PromptSerializer,
    PromptSummarySerializer,
)
from ringwear.social.services.prompts import get_or_create_daily_prompt


def build_prompt_response(viewer_id: UUID, prompt: Prompt) -> Response:
    answer_count = get_prompt_answers(viewer_id=viewer_id, prompt_id=prompt.id).count()
    return Response({**PromptSummarySerializer(prompt).data, "answer_count": answer_count})


class DailyPromptView(APIView):
    @extend_schema(
        operation_id="get_daily_prompt",
        parameters=[DailyPromptQuerySerializer],
        responses=PromptSerializer,
    )
    def get(self, request: Request) -> Response:
        query = DailyPromptQuerySerializer.parse(request.query_params)
        return build_prompt_response(
            get_user_id(request), get_or_create_daily_prompt(query["date"])
        )


class PromptDetailView(APIView):
    @extend_schema(operation_id="get_prompt", responses=PromptSerializer)
    def get(self, request: Request, prompt_id: UUID) -> Response:
        prompt = get_object_or_404(get_published_prompts(), id=prompt_id)
        return build_prompt_response(get_user_id(request), prompt)
