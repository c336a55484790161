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


def get_printed_forms(barcode: str) -> list[str]:
    """Return the ways in which a normalized barcode can be printed, the more common first."""
    is_upc_a = len(barcode) == UPC_A_LENGTH + 1 and barcode.startswith("0")
    return [barcode[1:], barcode] if is_upc_a else [barcode]
