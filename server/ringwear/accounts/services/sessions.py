from typing import TypedDict

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from ringwear.accounts.errors import AccountDeletedError, RefreshRefusedError
from ringwear.accounts.models import Session, User


class TokenPair(TypedDict):
    access: str
    refresh: str


def create_session(user: User) -> TokenPair:
    return issue_tokens(Session.objects.create(user=user))


@transaction.atomic
def refresh_session(refresh: str) -> TokenPair:
    """Rotate the tokens.

    The previous refresh token stays valid until its successor is used, so a phone that lost the
    response can repeat the request.
    """
    token = decode_refresh_token(refresh)
    session = Session.objects.select_for_update().filter(id=token["session_id"]).first()
    if session is None and is_account_deleted(token):
        raise AccountDeletedError
    if session is None or token["generation"] < session.generation - 1:
        raise RefreshRefusedError
    session.generation = token["generation"] + 1
    session.save()
    User.objects.filter(id=session.user_id).update(last_active_at=timezone.now())
    return issue_tokens(session)


def is_account_deleted(token: RefreshToken) -> bool:
    return "user_id" in token and not User.objects.filter(id=token["user_id"]).exists()


def revoke_session(refresh: str) -> None:
    Session.objects.filter(id=decode_refresh_token(refresh)["session_id"]).delete()


def delete_expired_sessions() -> None:
    Session.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()


def issue_tokens(session: Session) -> TokenPair:
    token = RefreshToken()
    token["session_id"] = str(session.id)
    token["user_id"] = str(session.user_id)
    token["generation"] = session.generation
    return {"access": str(token.access_token), "refresh": str(token)}


def decode_refresh_token(refresh: str) -> RefreshToken:
    try:
        return RefreshToken(refresh)  # type: ignore[arg-type]  # simplejwt mistypes the parameter.
    except TokenError as error:
        raise RefreshRefusedError from error
