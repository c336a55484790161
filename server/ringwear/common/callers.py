from typing import cast
from uuid import UUID

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_user_id(request: Request) -> UUID:
    """Return the id of the signed-in user. The view must require authentication."""
    return cast(UUID, request.user.pk)


def get_client_ip(request: Request) -> str:
    """Return the caller's address, trusting X-Forwarded-For only as far as PROXY_COUNT."""
    return BaseThrottle().get_ident(request)
