"""Failures of Discogs calls. A view may let any of them propagate as its response."""

import math

from rest_framework.exceptions import APIException


class DiscogsError(APIException):
    """Base of every failure of a Discogs call."""


class DiscogsNotConfiguredError(DiscogsError):
    status_code = 409
    default_code = "catalog_not_configured"
    default_detail = "The server lacks the Discogs credentials that this call needs."


class DiscogsUnavailableError(DiscogsError):
    status_code = 503
    default_code = "catalog_unavailable"
    default_detail = "Discogs did not give a usable response."


class DiscogsTimeoutError(DiscogsUnavailableError):
    default_detail = "Discogs did not answer within DISCOGS_TIMEOUT_SECONDS."


class DiscogsRefusedError(DiscogsUnavailableError):
    """Discogs answered 400 or 404. The detail holds its message."""

    def __init__(self, message: str, *, discogs_status: int) -> None:
        super().__init__(f"Discogs answered {discogs_status}: {message}")
        self.is_not_found = discogs_status == 404


class BudgetExhaustedError(DiscogsError):
    """The rate limit allows no request at this priority for another retry_after seconds."""

    status_code = 429
    default_code = "catalog_busy"
    default_detail = "The server's Discogs request budget is exhausted."

    def __init__(self, retry_after: float) -> None:
        super().__init__()
        self.retry_after = max(1, math.ceil(retry_after))
        # The attribute from which DRF writes the Retry-After header.
        self.wait = self.retry_after


class TokenRevokedError(DiscogsError):
    # Not 401, which would make the app refresh its own session.
    status_code = 409
    default_code = "catalog_token_revoked"
    default_detail = "Discogs answered 401 to the user's token."


class SellerSettingsMissingError(DiscogsError):
    status_code = 503
    default_code = "seller_settings_missing"
    default_detail = "The account of DISCOGS_TOKEN has not completed its seller settings."
