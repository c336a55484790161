from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from ringwear.accounts.models import User


class SessionJWTAuthentication(JWTAuthentication):
    """Accepts an access token only while its session row exists."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.get(sessions=validated_token["session_id"])
        except User.DoesNotExist as error:
            raise AuthenticationFailed("The token's session was revoked.") from error


class SessionJWTScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Registers the class above with drf-spectacular as bearer authentication."""

    target_class = "ringwear.accounts.authentication.SessionJWTAuthentication"
