from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer


class BlockPageSerializer(PageSerializer):
    results = UserSummarySerializer(many=True)
