from rest_framework import serializers

from ringwear.common.pagination import PageSerializer
from ringwear.common.return_urls import ReturnUrlField
from ringwear.common.serializers import MoneyField, PlainSerializer
from ringwear.payments.models import PaymentSubject


class PaymentAvailabilitySerializer(PlainSerializer):
    is_available = serializers.BooleanField()


class CheckoutRequestSerializer(PlainSerializer):
    return_url = ReturnUrlField()


class CheckoutSerializer(PlainSerializer):
    checkout_url = serializers.CharField(help_text="The provider's hosted page.")


class PayoutSerializer(PlainSerializer):
    id = serializers.UUIDField()
    subject_kind = serializers.ChoiceField(PaymentSubject.choices, source="payment.subject_kind")
    subject_id = serializers.UUIDField(source="payment.subject_id")
    description = serializers.CharField(source="payment.description")
    amount = MoneyField()
    fee = MoneyField()
    currency = serializers.CharField()
    created_at = serializers.DateTimeField()
    paid_at = serializers.DateTimeField(allow_null=True)
    transfer_reference = serializers.CharField()


class PayoutTotalSerializer(PlainSerializer):
    currency = serializers.CharField()
    due = MoneyField()
    paid = MoneyField()


class PayoutPageSerializer(PageSerializer):
    results = PayoutSerializer(many=True)
