from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ringwear.accounts.serializers import RatedUserSerializer
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import MoneyField, PlainSerializer
from ringwear.market.models.orders import Order, OrderAction, OrderEventKind, OrderRole, OrderState
from ringwear.market.order_rules import get_order_actions, get_visible_order_address
from ringwear.market.selectors.deals import DealGroup
from ringwear.market.serializers.addresses import AddressSerializer
from ringwear.market.serializers.disputes import DisputeSerializer
from ringwear.market.serializers.ratings import RatingSerializer
from ringwear.media.serializers import MediaSerializer
from ringwear.payments.models import PaymentProgress
from ringwear.payments.selectors import get_payment_reference, get_payment_status


class OrderCreateSerializer(PlainSerializer):
    id = serializers.UUIDField()
    listing_id = serializers.UUIDField()
    expected_total = MoneyField(help_text="The item and shipping prices that the buyer saw.")
    expected_revision = serializers.CharField(
        max_length=64, required=False, help_text="The listing's revision that the buyer saw."
    )
    ship_to = AddressSerializer()


class OrderEventSerializer(PlainSerializer):
    kind = serializers.ChoiceField(OrderEventKind.choices)
    created_at = serializers.DateTimeField()


class OrderTermsSerializer(PlainSerializer):
    """What an order copied from its listing. A party whose account is deleted is null."""

    id = serializers.UUIDField()
    listing_id = serializers.UUIDField(allow_null=True)
    buyer = RatedUserSerializer(allow_null=True)
    seller = RatedUserSerializer(allow_null=True)
    release_id = serializers.IntegerField(allow_null=True)
    artist = serializers.CharField()
    title = serializers.CharField()
    thumbnail_url = serializers.CharField(source="release.thumbnail_url", allow_null=True)
    media_grade = serializers.ChoiceField(MediaGrade.choices)
    sleeve_grade = serializers.ChoiceField(SleeveGrade.choices)
    condition_notes = serializers.CharField()
    item_price = MoneyField()
    shipping = MoneyField()
    total = MoneyField()
    fee = MoneyField()
    seller_payout = MoneyField()
    currency = serializers.CharField()
    created_at = serializers.DateTimeField()


class OrderSummarySerializer(OrderTermsSerializer):
    """An order as one of its parties sees it in a list."""

    state = serializers.ChoiceField(OrderState.choices)
    role = serializers.SerializerMethodField()
    group = serializers.ChoiceField(DealGroup.choices)
    deadline_at = serializers.DateTimeField(allow_null=True)

    @extend_schema_field(serializers.ChoiceField(OrderRole.choices))
    def get_role(self, order: Order) -> OrderRole:
        return order.get_role(self.context["user_id"])


class OrderPageSerializer(PageSerializer):
    results = OrderSummarySerializer(many=True)


class OrderSerializer(OrderSummarySerializer):
    """An order as one of its parties sees it."""

    photos = MediaSerializer(many=True)
    tracking = serializers.CharField()
    paid_at = serializers.DateTimeField(allow_null=True)
    shipped_at = serializers.DateTimeField(allow_null=True)
    delivered_at = serializers.DateTimeField(allow_null=True)
    buyer_record_id = serializers.UUIDField(allow_null=True)
    events = OrderEventSerializer(many=True)
    dispute = DisputeSerializer(allow_null=True)
    ratings = RatingSerializer(many=True)
    ship_to = serializers.SerializerMethodField()
    payment_status = serializers.SerializerMethodField()
    payment_ref = serializers.SerializerMethodField()
    actions = serializers.SerializerMethodField()

    @extend_schema_field(AddressSerializer(allow_null=True))
    def get_ship_to(self, order: Order) -> dict[str, str] | None:
        return get_visible_order_address(order, self.context["user_id"])

    @extend_schema_field(serializers.ChoiceField(PaymentProgress.choices))
    def get_payment_status(self, order: Order) -> PaymentProgress:
        return get_payment_status(order.id)

    def get_payment_ref(self, order: Order) -> str:
        return get_payment_reference(order.id)

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(OrderAction.choices)))
    def get_actions(self, order: Order) -> list[OrderAction]:
        return get_order_actions(order, self.context["user_id"])
