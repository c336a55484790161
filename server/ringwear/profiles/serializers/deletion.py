from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer
from ringwear.payments.models import PaymentSubject
from ringwear.profiles.selectors.deletion import DeletionBlockerKind


class DeletionBlockerSerializer(PlainSerializer):
    kind = serializers.ChoiceField(DeletionBlockerKind.choices)
    subject_kind = serializers.ChoiceField(PaymentSubject.choices)
    subject_id = serializers.UUIDField(help_text="The order or trade.")
    title = serializers.CharField()


class DeletionBlockerListSerializer(PlainSerializer):
    blockers = DeletionBlockerSerializer(many=True)
