"""Albums, which Discogs calls masters: what all pressings of one record share."""

from dataclasses import dataclass
from functools import lru_cache
from random import Random

from dev.fake_discogs.catalog.vocabulary import (
    SCENES,
    choose_word,
    generate_artist_name,
    generate_title,
    load_toml,
)

# The searchable catalog. Its ids are above Discogs' own, so recorded data never collides with it.
CATALOG_MASTER_IDS = range(9_000_001, 9_002_601)
ALBUMS_PER_ARTIST = 3
SIZE_WEIGHTS = {"LP": 86, '12"': 6, '7"': 6, '10"': 2}
SIDE_TRACK_COUNTS = {"LP": 4, '12"': 2, '7"': 1, '10"': 3}


@dataclass(frozen=True)
class Album:
    """An album with the label, variant and price of its first pressing."""

    id: int
    artist_id: int
    artist: str
    title: str
    year: int
    genre: str
    style: str
    country: str
    label: str
    catalog_number: str
    variant: str
    near_mint_price: float
    size: str = "LP"
    disc_count: int = 1
    # Discogs tells artists of one name apart by a suffix such as " (2)".
    artist_suffix: str = ""


@dataclass(frozen=True)
class Track:
    position: str
    title: str
    duration: str


FEATURED_ALBUMS = {
    master_id: Album(id=master_id, artist_id=master_id, **values)
    for master_id, values in enumerate(
        load_toml("featured_albums.toml")["albums"], start=CATALOG_MASTER_IDS.start
    )
}


def get_album(master_id: int) -> Album:
    return FEATURED_ALBUMS.get(master_id) or generate_album(master_id)


@lru_cache(maxsize=len(CATALOG_MASTER_IDS))
def generate_album(master_id: int) -> Album:
    artist_id, album_index = divmod(master_id, ALBUMS_PER_ARTIST)
    artist_random = Random(f"artist {artist_id}")
    scene = artist_random.choices(SCENES, [scene.weight for scene in SCENES])[0]
    debut_year = artist_random.randint(*scene.years)
    label, catalog_prefix = artist_random.choice(scene.labels)
    if scene.titles:
        title = artist_random.sample(scene.titles, ALBUMS_PER_ARTIST)[album_index]
    else:
        title = generate_title("title_patterns", Random(f"title {master_id}"))

    random = Random(f"album {master_id}")
    name_random = Random(f"artist name {artist_id}")
    size = random.choices(list(SIZE_WEIGHTS), list(SIZE_WEIGHTS.values()))[0]
    median_price = 44 if size == "LP" else 16
    return Album(
        id=master_id,
        artist_id=artist_id,
        artist=generate_artist_name(scene, name_random),
        artist_suffix=f" ({name_random.randint(2, 9)})" if name_random.random() < 0.08 else "",
        title=title,
        year=debut_year + album_index,
        genre=scene.genre,
        style=random.choice(scene.styles),
        country=scene.country or choose_word("countries", name_random),
        label=label,
        catalog_number=f"{catalog_prefix} {random.randint(100, 9999)}",
        variant="Gatefold" if size == "LP" and random.random() < 0.15 else "",
        near_mint_price=median_price * random.lognormvariate(0, 0.6),
        size=size,
        disc_count=2 if size == "LP" and random.random() < 0.1 else 1,
    )


def generate_tracks(album: Album) -> list[Track]:
    """Return the tracks of album; the first is the title track."""
    random = Random(f"tracks {album.id}")
    positions = [
        f"{side}{number}"
        for side in "ABCD"[: album.disc_count * 2]
        for number in range(1, SIDE_TRACK_COUNTS[album.size] + 1)
    ]
    return [
        Track(
            position=position,
            title=album.title if position == "A1" else generate_title("track_patterns", random),
            duration=f"{random.randint(2, 6)}:{random.randint(0, 59):02d}",
        )
        for position in positions
    ]
