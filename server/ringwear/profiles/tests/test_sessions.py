from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from ringwear.accounts.models import Session
from ringwear.accounts.services.sessions import create_session
from ringwear.accounts.tasks import delete_expired_credentials


@pytest.fixture
def tokens(user):
    return create_session(user)


def refresh_tokens(tokens):
    return APIClient().post("/auth/refresh", {"refresh": tokens["refresh"]})


def get_account_status(tokens):
    return APIClient().get("/account", HTTP_AUTHORIZATION=f"Bearer {tokens['access']}").status_code


def test_access_token_expires(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_account_status(tokens) == 401


def test_refresh_gives_a_working_access_token(tokens):
    assert get_account_status(refresh_tokens(tokens).json()) == 200


def test_refresh_can_be_repeated_after_a_lost_response(tokens):
    refresh_tokens(tokens)

    assert refresh_tokens(refresh_tokens(tokens).json()).status_code == 200


def test_refresh_token_is_refused_once_its_successor_was_used(tokens):
    refresh_tokens(refresh_tokens(tokens).json())

    assert refresh_tokens(tokens).json()["code"] == "refresh_refused"


def test_refresh_reports_a_deleted_account(user, tokens):
    user.delete()

    assert refresh_tokens(tokens).json()["code"] == "account_deleted"


def test_refresh_does_not_report_a_revoked_session_as_a_deleted_account(user, tokens):
    user.sessions.all().delete()

    assert refresh_tokens(tokens).json()["code"] == "refresh_refused"


def test_access_token_is_not_a_refresh_token(tokens):
    assert refresh_tokens({"refresh": tokens["access"]}).status_code == 401


def test_sign_out_revokes_both_tokens(tokens):
    APIClient().post("/auth/sign-out", {"refresh": tokens["refresh"]})

    assert (get_account_status(tokens), refresh_tokens(tokens).status_code) == (401, 401)


def test_sign_out_closes_the_users_sockets(user, tokens, monkeypatch):
    disconnected_ids = []
    monkeypatch.setattr(
        "ringwear.profiles.services.sign_out.disconnect_user", disconnected_ids.append
    )

    APIClient().post("/auth/sign-out", {"refresh": tokens["refresh"]})

    assert disconnected_ids == [user.id]


def test_sign_out_keeps_other_devices_signed_in(user, tokens):
    APIClient().post("/auth/sign-out", {"refresh": create_session(user)["refresh"]})

    assert get_account_status(tokens) == 200


def test_cleanup_deletes_only_expired_sessions(user, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=181))
    recent_tokens = create_session(user)

    delete_expired_credentials()

    assert (Session.objects.count(), get_account_status(recent_tokens)) == (1, 200)
