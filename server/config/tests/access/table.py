"""A valid request and each caller's expected status, by operation id."""

from config.tests.access.account_calls import ACCOUNT_CALLS
from config.tests.access.collection_calls import COLLECTION_CALLS
from config.tests.access.community_calls import COMMUNITY_CALLS
from config.tests.access.market_calls import MARKET_CALLS
from config.tests.access.moderation_calls import MODERATION_CALLS

ACCESS_TABLE = ACCOUNT_CALLS | COLLECTION_CALLS | COMMUNITY_CALLS | MARKET_CALLS | MODERATION_CALLS
