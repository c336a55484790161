import re
from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from ringwear.accounts.models import SignInCode
from ringwear.common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "mara@example.com"


def start_sign_in(email=EMAIL, **headers):
    return APIClient().post("/auth/start", {"email": email}, **headers)


def request_code(email=EMAIL):
    start_sign_in(email)
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_an_account_that_needs_setup():
    body = verify_code(request_code()).json()

    assert body.keys() == {"access", "refresh", "user"}
    assert (body["user"]["email"], body["user"]["setup_completed"]) == (EMAIL, False)


def test_case_and_outer_spaces_of_the_address_are_ignored(user):
    code = request_code(f" {user.email.upper()} ")

    assert verify_code(code, user.email.title()).json()["user"]["id"] == str(user.id)


def test_known_and_unknown_addresses_get_the_same_response(user):
    responses = [start_sign_in(user.email), start_sign_in("nobody@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_code_is_stored_hashed():
    code = request_code()

    assert code not in SignInCode.objects.values_list().get()


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "expired_code"


def test_code_expires_after_ten_minutes(time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert verify_code(code).json()["code"] == "expired_code"


@pytest.mark.parametrize(("wrong_try_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_stops_working_after_five_wrong_tries(wrong_try_count, expected_status):
    code = request_code()
    for _ in range(wrong_try_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_tries_are_all_counted():
    wrong_code = get_wrong_code(request_code())

    responses = run_concurrently(*[lambda: verify_code(wrong_code)] * 10)

    assert [response.json()["code"] for response in responses].count("wrong_code") == 5


def test_sends_are_limited_per_address():
    statuses = [start_sign_in(REMOTE_ADDR=f"127.0.0.{index}").status_code for index in range(1, 7)]

    assert statuses == [204] * 5 + [429]


def test_sends_are_limited_per_ip_whatever_the_forwarded_header(settings):
    settings.SIGN_IN_SENDS_PER_IP = "1/hour"
    start_sign_in("first@example.com", HTTP_X_FORWARDED_FOR="127.0.0.2")

    assert start_sign_in("second@example.com", HTTP_X_FORWARDED_FOR="127.0.0.3").status_code == 429


@pytest.mark.parametrize("setting_name", ["SIGN_IN_TRIES_PER_ADDRESS", "SIGN_IN_TRIES_PER_IP"])
def test_tries_are_limited_across_codes(settings, setting_name):
    setattr(settings, setting_name, "1/hour")
    verify_code(get_wrong_code(request_code()))

    assert verify_code(request_code()).status_code == 429


def test_smtp_failure_is_reported(monkeypatch):
    def refuse_connection(**options):
        raise ConnectionRefusedError

    monkeypatch.setattr("ringwear.accounts.services.sign_in.send_mail", refuse_connection)

    assert start_sign_in().json()["code"] == "mail_unavailable"


@pytest.mark.parametrize(
    "email",
    ["mara@example.com\u200b", "mara@example.com\u200e", "mara@a\u05d0.com"],
    ids=["zero_width_space", "direction_mark", "mixed_direction_domain"],
)
def test_undeliverable_address_is_refused(email):
    assert start_sign_in(email).json()["fields"].keys() == {"email"}
