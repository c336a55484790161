"""Every error response is `{code, detail, fields}`. Apps subclass APIException for their codes."""

from typing import Any

from django.contrib.auth import get_user_model
from django.core.exceptions import ObjectDoesNotExist
from django.db import IntegrityError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import exception_handler

# How a write fails when a row that it needs is deleted under it.
MISSING_ROW_ERRORS = (exceptions.NotFound, ObjectDoesNotExist, IntegrityError)


class IdConflictError(exceptions.APIException):
    status_code = 409
    default_code = "id_conflict"
    default_detail = "id belongs to a row that another user created."


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    if isinstance(error, MISSING_ROW_ERRORS) and is_write_of_deleted_user(context["request"]):
        error = exceptions.AuthenticationFailed("The account was deleted during the request.")
    response = exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return None
    if isinstance(error, exceptions.ValidationError):
        fields = {name: flatten_messages(detail) for name, detail in response.data.items()}
        response.data = build_error_body("invalid", "The request has invalid fields.", fields)
    else:
        response.data = build_error_body(error.default_code, str(response.data["detail"]))
    return response


def is_write_of_deleted_user(request: Request) -> bool:
    if request.method in SAFE_METHODS or not request.user.is_authenticated:
        return False
    return not get_user_model().objects.filter(pk=request.user.pk).exists()


def flatten_messages(detail: Any) -> list[str]:
    """Return the messages in detail, which nests lists and dicts for list and object fields."""
    if isinstance(detail, str):
        return [detail]
    children = detail.values() if isinstance(detail, dict) else detail
    return [message for child in children for message in flatten_messages(child)]


def build_error_body(
    code: str, detail: str, fields: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "detail": detail, "fields": fields or {}}


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("parse_error", "Malformed request."), status=400)


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "No route matches the path."), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "Internal server error."), status=500)
