import datetime

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import IsModerator
from ringwear.common.callers import get_user_id
from ringwear.moderation.serializers.prompts import (
    CalendarDateSerializer,
    CalendarPromptPageSerializer,
    CalendarPromptSerializer,
    PromptTextSerializer,
    get_last_calendar_date,
)
from ringwear.moderation.services.prompts import schedule_prompt, unschedule_prompt
from ringwear.social.services.prompts import get_prompt_calendar

PAGE_DAY_COUNT = 28


def parse_calendar_date(text: str) -> datetime.date:
    date: datetime.date = CalendarDateSerializer.parse({"date": text})["date"]
    return date


class PromptCalendarView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="list_calendar_prompts",
        parameters=[CalendarDateSerializer],
        responses=CalendarPromptPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """One prompt per day, starting at date. next_cursor is the date of the next page."""
        start_date = CalendarDateSerializer.parse(request.query_params)["date"]
        remaining_day_count = (get_last_calendar_date() - start_date).days + 1
        day_count = min(PAGE_DAY_COUNT, remaining_day_count)
        next_date = start_date + datetime.timedelta(days=day_count)
        page = {
            "results": get_prompt_calendar(start_date=start_date, day_count=day_count),
            "next_cursor": next_date if day_count < remaining_day_count else None,
        }
        return Response(CalendarPromptPageSerializer(page).data)


@extend_schema(parameters=[OpenApiParameter("date", OpenApiTypes.DATE, OpenApiParameter.PATH)])
class CalendarPromptView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(operation_id="get_calendar_prompt", responses=CalendarPromptSerializer)
    def get(self, request: Request, date: str) -> Response:
        [prompt] = get_prompt_calendar(start_date=parse_calendar_date(date), day_count=1)
        return Response(CalendarPromptSerializer(prompt).data)

    @extend_schema(
        operation_id="set_calendar_prompt", request=PromptTextSerializer, responses={204: None}
    )
    def put(self, request: Request, date: str) -> Response:
        fields = PromptTextSerializer.parse(request.data)
        schedule_prompt(moderator_id=get_user_id(request), date=parse_calendar_date(date), **fields)
        return Response(status=204)

    @extend_schema(operation_id="clear_calendar_prompt", responses={204: None})
    def delete(self, request: Request, date: str) -> Response:
        """Return date to the rotation."""
        unschedule_prompt(moderator_id=get_user_id(request), date=parse_calendar_date(date))
        return Response(status=204)
