from rest_framework.permissions import SAFE_METHODS, IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from ringwear.accounts.errors import AccountSuspendedError
from ringwear.accounts.models import Role, User


class CanParticipate(IsAuthenticated):
    """For views whose writes reach other users. A suspended user may only read and delete."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        user = request.user
        if not isinstance(user, User):
            return False
        if request.method in (*SAFE_METHODS, "DELETE"):
            return True
        if user.suspended_at:
            raise AccountSuspendedError
        return user.setup_completed


class IsModerator(IsAuthenticated):
    def has_permission(self, request: Request, view: APIView) -> bool:
        user = request.user
        return isinstance(user, User) and user.role == Role.MODERATOR and not user.suspended_at
