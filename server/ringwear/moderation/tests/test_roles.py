import re
import uuid

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory
from ringwear.moderation.models import ModerationAction
from ringwear.moderation.urls import urlpatterns

MODERATOR_ROUTES = [
    (method, re.sub("<.+?>", str(uuid.UUID(int=1)), f"/{route.pattern}"))
    for route in urlpatterns
    for method in route.callback.view_class().allowed_methods
    if str(route.pattern) != "reports" and method != "OPTIONS"
]


@pytest.mark.parametrize(("method", "path"), MODERATOR_ROUTES)
def test_route_refuses_a_collector(client, method, path):
    assert client.generic(method, path).status_code == 403


def test_command_grants_the_role_by_email(user, client):
    call_command("set_role", user.email.upper(), "moderator")

    assert client.get("/moderation/cases").status_code == 200


def test_command_revokes_the_role_from_a_signed_in_moderator(moderator, moderator_client):
    call_command("set_role", moderator.handle, "user")

    assert moderator_client.get("/moderation/cases").status_code == 403


def test_command_logs_only_a_change(user):
    for _ in range(2):
        call_command("set_role", user.handle, "moderator")

    assert ModerationAction.objects.get().kind == "role_granted"


def test_command_refuses_an_unknown_account(db):
    with pytest.raises(CommandError, match="matches no user"):
        call_command("set_role", "nobody", "moderator")


def test_command_refuses_to_promote_a_suspended_user(db):
    with pytest.raises(CommandError, match="suspended"):
        call_command("set_role", UserFactory(suspended_at=timezone.now()).handle, "moderator")
