"""Loads the word lists and builds names from them."""

import tomllib
from dataclasses import dataclass, field
from pathlib import Path
from random import Random
from typing import Any


@dataclass(frozen=True)
class Scene:
    """A genre with the artists, labels and years that suit it."""

    genre: str
    weight: int
    years: list[int]
    styles: list[str]
    labels: list[list[str]]
    country: str = ""
    artist_patterns: list[str] = field(default_factory=list)
    artists: list[str] = field(default_factory=list)
    titles: list[str] = field(default_factory=list)


def load_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


WORDS = load_toml("vocabulary.toml")
SCENES = [Scene(**values) for values in WORDS["scenes"]]


def choose_word(list_name: str, random: Random) -> str:
    return str(random.choice(WORDS[list_name]))


def generate_artist_name(scene: Scene, random: Random) -> str:
    if scene.artists:
        return random.choice(scene.artists)
    given_name = choose_word("given_names", random)
    family_name = choose_word("family_names", random)
    band_adjective = choose_word("band_adjectives", random)
    band_noun = choose_word("band_nouns", random)
    return random.choice(scene.artist_patterns).format(
        given_name=given_name,
        family_name=family_name,
        person=f"{given_name} {family_name}",
        band_adjective=band_adjective,
        band_noun=band_noun,
        band=f"{band_adjective} {band_noun}",
    )


def generate_title(pattern_list_name: str, random: Random) -> str:
    noun, other_noun = random.sample(WORDS["title_nouns"], 2)
    return choose_word(pattern_list_name, random).format(
        adjective=choose_word("title_adjectives", random),
        noun=noun,
        other_noun=other_noun,
        place=choose_word("places", random),
    )
