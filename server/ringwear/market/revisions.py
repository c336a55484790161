"""Digests by which a client states which terms it has shown."""

import hashlib
import json
from typing import Any

from ringwear.catalog.models import Pressing
from ringwear.collection.models import DESCRIPTION_FIELD_NAMES

REVISION_LENGTH = 16


def get_description(record: Pressing) -> dict[str, Any]:
    """Return the pressing and grades of a Record, or of a TradeItem's copy of one."""
    return {name: getattr(record, name) for name in DESCRIPTION_FIELD_NAMES}


def calculate_revision(record: Pressing, *terms: object) -> str:
    """Return a digest of the description of record and of terms."""
    text = json.dumps([get_description(record), *terms], default=str)
    return hashlib.sha256(text.encode()).hexdigest()[:REVISION_LENGTH]
