"""Releases (pressings). A release id is its master id followed by one digit, the Pressing."""

from dataclasses import dataclass, replace
from enum import IntEnum
from random import Random

from dev.fake_discogs.catalog.albums import CATALOG_MASTER_IDS, FEATURED_ALBUMS, Album, get_album
from dev.fake_discogs.catalog.vocabulary import WORDS, choose_word

# This id and every higher one answer 404.
FIRST_MISSING_RELEASE_ID = 99_000_000
FIRST_BARCODE_YEAR = 1985
LAST_STEREO_OPTIONAL_YEAR = 1964
UNPRICED_SHARE = 0.03


class Pressing(IntEnum):
    ORIGINAL = 0
    FOREIGN = 1
    REISSUE = 2
    COLORED = 3
    CD = 4


@dataclass(frozen=True)
class Release:
    id: int
    album: Album
    year: int
    country: str
    label: str
    catalog_number: str
    descriptions: tuple[str, ...]
    variant: str
    near_mint_price: float | None
    format_name: str = "Vinyl"
    has_image: bool = True

    @property
    def barcode(self) -> str:
        """A UPC-A on US pressings, an EAN-13 on others, and empty before FIRST_BARCODE_YEAR."""
        if self.year < FIRST_BARCODE_YEAR:
            return ""
        prefix = "602" if self.country == "US" else "5060"
        return append_check_digit(f"{prefix}{self.id:08d}")


def append_check_digit(digits: str) -> str:
    weighted_sum = sum(
        int(digit) * (1 if index % 2 else 3) for index, digit in enumerate(reversed(digits))
    )
    return f"{digits}{-weighted_sum % 10}"


def get_release_id(master_id: int, pressing: Pressing) -> int:
    return master_id * 10 + pressing


def is_existing_release(release_id: int) -> bool:
    return 0 < release_id < FIRST_MISSING_RELEASE_ID


def generate_release(release_id: int) -> Release:
    """Return the release with release_id. Outside the searchable catalog, all are vinyl."""
    master_id, last_digit = divmod(release_id, 10)
    album = get_album(master_id)
    random = Random(f"release {release_id}")
    original = build_original(release_id, album)
    if last_digit == Pressing.ORIGINAL:
        release = original
    elif last_digit == Pressing.FOREIGN:
        release = build_foreign_pressing(original, random)
    elif last_digit == Pressing.CD and master_id in CATALOG_MASTER_IDS:
        reissue = build_reissue(original, random)
        release = replace(reissue, format_name="CD", descriptions=("Album",), variant="")
    elif last_digit == Pressing.COLORED:
        release = build_colored_reissue(original, random)
    else:
        release = build_reissue(original, random)
    if master_id not in FEATURED_ALBUMS and random.random() < UNPRICED_SHARE:
        return replace(release, near_mint_price=None)
    return release


def build_original(release_id: int, album: Album) -> Release:
    kind = {"LP": "Album", '7"': "Single"}.get(album.size, "EP")
    channels = ("Mono",) if album.year <= LAST_STEREO_OPTIONAL_YEAR else ()
    return Release(
        id=release_id,
        album=album,
        year=album.year,
        country=album.country,
        label=album.label,
        catalog_number=album.catalog_number,
        descriptions=(album.size, kind, *channels),
        variant=album.variant,
        near_mint_price=album.near_mint_price,
    )


def build_foreign_pressing(original: Release, random: Random) -> Release:
    """Return a pressing from another country; these have the gaps that real data has."""
    other_countries = [country for country in WORDS["countries"] if country != original.country]
    return replace(
        original,
        year=0 if random.random() < 0.12 else original.year + random.randint(0, 2),
        country=random.choice(other_countries),
        catalog_number="none" if random.random() < 0.06 else f"{original.catalog_number}-X",
        variant="",
        near_mint_price=original.album.near_mint_price * random.uniform(0.45, 0.9),
        has_image=random.random() >= 0.1,
    )


def build_reissue(original: Release, random: Random) -> Release:
    label, catalog_prefix = random.choice(WORDS["reissue_labels"])
    return replace(
        original,
        year=max(original.year + 1, random.randint(2009, 2025)),
        country=random.choice(["US", "Europe"]),
        label=label,
        catalog_number=f"{catalog_prefix}-{random.randint(1, 999):03d}",
        descriptions=(*original.descriptions[:2], "Reissue", "Remastered"),
        variant="180 Gram" if original.album.size == "LP" else "",
        near_mint_price=random.uniform(18, 42),
    )


def build_colored_reissue(original: Release, random: Random) -> Release:
    return replace(
        build_reissue(original, random),
        descriptions=(*original.descriptions[:2], "Limited Edition", "Reissue"),
        variant=choose_word("colored_variants", random),
        near_mint_price=random.uniform(28, 75),
    )
