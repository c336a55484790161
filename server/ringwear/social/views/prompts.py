from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.social.models import Prompt
from ringwear.social.selectors import count_answers, get_published_prompts
from ringwear.social.serializers import (
    DailyPromptQuerySerializer,
    PromptSerializer,
    PromptSummarySerializer,
)
from ringwear.social.services.prompts import get_daily_prompt


def render_prompt(viewer_id: UUID, prompt: Prompt) -> Response:
    answer_count = count_answers(viewer_id=viewer_id, prompt_id=prompt.id)
    return Response({**PromptSummarySerializer(prompt).data, "answer_count": answer_count})


class DailyPromptView(APIView):
    @extend_schema(
        operation_id="get_daily_prompt",
        parameters=[DailyPromptQuerySerializer],
        responses=PromptSerializer,
    )
    def get(self, request: Request) -> Response:
        query = DailyPromptQuerySerializer.parse(request.query_params)
        return render_prompt(get_user_id(request), get_daily_prompt(query["date"]))


class PromptDetailView(APIView):
    @extend_schema(operation_id="get_prompt", responses=PromptSerializer)
    def get(self, request: Request, prompt_id: UUID) -> Response:
        prompt = get_object_or_404(get_published_prompts(), id=prompt_id)
        return render_prompt(get_user_id(request), prompt)
