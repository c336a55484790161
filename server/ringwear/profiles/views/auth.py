from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from ringwear.accounts.services.sessions import create_session, refresh_session
from ringwear.accounts.services.sign_in import send_sign_in_code, verify_sign_in_code
from ringwear.common.callers import get_client_ip
from ringwear.common.views import PublicView
from ringwear.profiles.selectors.account import get_account
from ringwear.profiles.serializers.auth import (
    RefreshTokenSerializer,
    SignInSerializer,
    SignInStartSerializer,
    SignInVerifySerializer,
    TokenPairSerializer,
)
from ringwear.profiles.services.sign_out import sign_out


class SignInStartView(PublicView):
    @extend_schema(
        operation_id="start_sign_in", request=SignInStartSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mail a six-digit code. Known and unknown addresses get the same response."""
        fields = SignInStartSerializer.parse(request.data)
        send_sign_in_code(**fields, client_ip=get_client_ip(request))
        return Response(status=204)


class SignInVerifyView(PublicView):
    @extend_schema(
        operation_id="verify_sign_in", request=SignInVerifySerializer, responses=SignInSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchange the code for tokens. The first sign-in of an address creates its account."""
        fields = SignInVerifySerializer.parse(request.data)
        user = verify_sign_in_code(**fields, client_ip=get_client_ip(request))
        return Response(
            SignInSerializer({**create_session(user), "user": get_account(user.id)}).data
        )


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refresh_tokens", request=RefreshTokenSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**RefreshTokenSerializer.parse(request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(operation_id="sign_out", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the session to which the refresh token belongs."""
        sign_out(**RefreshTokenSerializer.parse(request.data))
        return Response(status=204)
