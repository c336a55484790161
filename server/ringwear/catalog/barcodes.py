import re
from collections.abc import Iterable

BARCODE_LENGTHS = {8, 12, 13, 14}
UPC_A_LENGTH = 12


def normalize_barcode(text: str) -> str | None:
    """Return the digits of text, a UPC-A code in its EAN-13 form, or None if it is no barcode."""
    digits = re.sub(r"[\s.\-]", "", text)
    if not (digits.isascii() and digits.isdecimal() and len(digits) in BARCODE_LENGTHS):
        return None
    return f"0{digits}" if len(digits) == UPC_A_LENGTH else digits


def normalize_barcodes(texts: Iterable[str]) -> list[str]:
    """Return the distinct barcodes among texts."""
    return list(dict.fromkeys(filter(None, map(normalize_barcode, texts))))
