from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer
from ringwear.profiles.serializers.account import AccountSerializer


class SignInStartSerializer(PlainSerializer):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return email.lower()


class SignInVerifySerializer(SignInStartSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class RefreshTokenSerializer(PlainSerializer):
    refresh = serializers.CharField(max_length=2000)


class TokenPairSerializer(PlainSerializer):
    access = serializers.CharField()
    refresh = serializers.CharField()


class SignInSerializer(TokenPairSerializer):
    user = AccountSerializer()
