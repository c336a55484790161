"""Runs around every API view: User-Agent check, request log, rate limit and injected faults."""

from flask import Response, abort, g, make_response, request

from dev.fake_discogs.faults import Fault, LoggedRequest
from dev.fake_discogs.tokens import parse_access_token
from dev.fake_discogs.views.authentication import UNAUTHENTICATED_MESSAGE, get_oauth_token
from dev.fake_discogs.views.context import abort_with_message, get_fake, get_page_number

GENERIC_USER_AGENT_PREFIXES = ("python-requests/", "Python-urllib/", "curl/")
STATUS_MESSAGES = {
    401: UNAUTHENTICATED_MESSAGE,
    403: "You are not allowed to view this resource.",
    404: "The requested resource was not found.",
    429: "You are making requests too quickly.",
}
SERVER_ERROR_MESSAGE = "An internal server error occurred."


def describe_request() -> LoggedRequest:
    endpoint = str(request.endpoint).rpartition(".")[2]
    return LoggedRequest(
        endpoint=endpoint,
        username=parse_access_token(get_oauth_token())[0] or None,
        release_id=(request.view_args or {}).get("release_id"),
        page=get_page_number() if endpoint in {"collection", "search"} else None,
        query=request.args.get("q") or request.args.get("barcode"),
    )


def apply_fault(fault: Fault) -> None:
    fault.delay_request()
    if fault.status is None:
        return
    message = fault.message or STATUS_MESSAGES.get(fault.status, SERVER_ERROR_MESSAGE)
    response = make_response({"message": message}, fault.status)
    if fault.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(fault.retry_after_seconds)
    abort(response)


def intercept_request() -> None:
    fake = get_fake()
    g.logged_request = describe_request()
    fake.log_request(g.logged_request)
    is_admitted, g.used_request_count = fake.consume_rate_limit()
    user_agent = request.headers.get("User-Agent", "")
    if not user_agent or user_agent.startswith(GENERIC_USER_AGENT_PREFIXES):
        abort(403, "An application-specific User-Agent is required.")
    if not is_admitted:
        abort_with_message(429, STATUS_MESSAGES[429])
    if fault := fake.consume_fault(g.logged_request):
        apply_fault(fault)


def finalize_response(response: Response) -> Response:
    g.logged_request.status = response.status_code
    limit = get_fake().requests_per_minute
    response.headers["X-Discogs-Ratelimit"] = str(limit)
    response.headers["X-Discogs-Ratelimit-Used"] = str(g.used_request_count)
    response.headers["X-Discogs-Ratelimit-Remaining"] = str(max(0, limit - g.used_request_count))
    return response
