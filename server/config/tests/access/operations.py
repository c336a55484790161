"""The operations of openapi.yaml, and the type of the access table's rows."""

import re
from dataclasses import dataclass, field
from typing import NamedTuple

import yaml
from django.conf import settings

OPENAPI_DOCUMENT = yaml.safe_load((settings.BASE_DIRECTORY / "openapi.yaml").read_text())
# The method and path template of each operation id.
ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def parse_path_parameters(operation_id, path):
    """Return the parameters in path, or None if it does not match the operation's template."""
    _, template = ROUTES[operation_id]
    match = re.fullmatch(re.sub(r"{(\w+)}", r"(?P<\1>[^/]+)", template), path)
    return match.groupdict() if match else None


class Statuses(NamedTuple):
    """The expected status for each caller.

    `owner` owns the rows that the request names, and has blocked `blocked`. Only `moderator` has
    the moderator role.
    """

    anonymous: int
    stranger: int
    blocked: int
    owner: int
    moderator: int


def allow_everyone(status=200):
    return Statuses(status, status, status, status, status)


def allow_signed_in(status=200):
    return allow_everyone(status)._replace(anonymous=401)


def allow_unblocked(status=200, **exceptions):
    return allow_signed_in(status)._replace(blocked=404, **exceptions)


def allow_owner(status=200, *, others=404, **exceptions):
    return Statuses(401, others, others, status, others)._replace(**exceptions)


def allow_moderator(status=200):
    return Statuses(401, 403, 403, 403, status)


@dataclass
class Call:
    """A valid request. Strings in url and body are format templates over Scenario's attributes."""

    url: str
    statuses: Statuses
    body: dict = field(default_factory=dict)
    # Sent as the multipart field `file`.
    file_content: bytes | None = None
    # Attributes of Scenario to create first, so that a list has something to return.
    rows: list[str] = field(default_factory=list)
