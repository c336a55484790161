"""Sign-in by e-mailed code. Every email argument is already trimmed and in lower case."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.encoding import punycode
from rest_framework.exceptions import ValidationError

from ringwear.accounts.errors import ExpiredCodeError, MailUnavailableError, WrongCodeError
from ringwear.accounts.models import SignInCode, User
from ringwear.common.rate_limits import enforce_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


def send_sign_in_code(*, email: str, client_ip: str) -> None:
    """Mail a new code to email, replacing any earlier one."""
    validate_recipient(email)
    enforce_rate_limit(settings.SIGN_IN_SENDS_PER_IP, action="send_code", subject=client_ip)
    enforce_rate_limit(settings.SIGN_IN_SENDS_PER_ADDRESS, action="send_code", subject=email)
    code = f"{secrets.randbelow(1_000_000):06}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "expires_at": timezone.now() + CODE_LIFETIME,
            "failed_attempt_count": 0,
        },
    )
    try:
        send_mail(
            subject=f"{code} is your Ringwear code",
            message=(
                f"Your Ringwear sign-in code is {code}.\n\n"
                "It works once, for 10 minutes. If you didn't ask for it, ignore this email.\n"
            ),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        raise MailUnavailableError from error


def validate_recipient(email: str) -> None:
    """Refuse what Django's EmailValidator accepts but mail cannot deliver as written.

    IDNA drops some invisible characters, so a pasted address could start a second account.
    """
    if not email.isprintable():
        raise ValidationError({"email": ["Contains an invisible character."]})
    try:
        punycode(email.rpartition("@")[2])
    except UnicodeError as error:
        raise ValidationError({"email": ["The domain is not valid IDNA."]}) from error


def verify_sign_in_code(*, email: str, code: str, client_ip: str) -> User:
    """Consume the code and return the user with that address, created if necessary."""
    enforce_rate_limit(settings.SIGN_IN_TRIES_PER_IP, action="try_code", subject=client_ip)
    enforce_rate_limit(settings.SIGN_IN_TRIES_PER_ADDRESS, action="try_code", subject=email)
    usable_codes = SignInCode.objects.filter(
        email=email, expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_FAILED_ATTEMPTS
    )
    with transaction.atomic():
        sign_in_code = usable_codes.select_for_update().first()
        if sign_in_code is None:
            raise ExpiredCodeError
        if constant_time_compare(sign_in_code.code_hash, hash_code(email, code)):
            sign_in_code.delete()
            user, _ = User.objects.update_or_create(
                email=email, defaults={"last_active_at": timezone.now()}
            )
            return user
        sign_in_code.failed_attempt_count += 1
        sign_in_code.save()
    # Raised outside the transaction, so that the failed attempt is committed.
    raise WrongCodeError


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def delete_expired_codes() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
