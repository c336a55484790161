"""Chooses the motif and palette of an album's cover."""

from random import Random
from typing import NamedTuple

from dev.fake_discogs.catalog.albums import FEATURED_ALBUMS
from dev.fake_discogs.covers import motifs
from dev.fake_discogs.covers.canvas import Palette


class Design(NamedTuple):
    motif: motifs.Motif
    palette: Palette
    is_centered: bool = False


# In the order of catalog/featured_albums.toml.
FEATURED_DESIGNS = [
    Design(motifs.draw_bars, Palette("#0F2A47", "#F3EAD3", "#3E8FD0", "#F3EAD3")),
    Design(motifs.draw_sunrise, Palette("#E9B824", "#1A1714", "#1A1714", "#F6F0DE")),
    Design(motifs.draw_waves, Palette("#B8321F", "#F8D3B4", "#2A0F0C", "#F6C7A4")),
    Design(motifs.draw_mountains, Palette("#EDE6D0", "#1F5C4A", "#1F5C4A", "#E2572B")),
    Design(motifs.draw_dots, Palette("#171717", "#F2F2F2", "#F2F2F2", "#E8356D")),
    Design(motifs.draw_rainbow, Palette("#5B3A8C", "#FCE9B8", "#F29BC0", "#FCE9B8")),
    Design(motifs.draw_leaves, Palette("#1F5C4A", "#C9E265", "#0D2A20", "#C9E265")),
    Design(motifs.draw_eclipse, Palette("#F3B5A8", "#7A1F2B", "#7A1F2B", "#FBEBDD")),
    Design(motifs.draw_road, Palette("#D9DDE0", "#1B3FA0", "#1B3FA0", "#F04E23")),
    Design(motifs.draw_tiles, Palette("#2B1A12", "#F5DFA8", "#BF7220", "#F5DFA8")),
    Design(motifs.draw_ripples, Palette("#0F8A8C", "#F4F4E4", "#0C3742", "#F4F4E4")),
    Design(motifs.draw_slashes, Palette("#F5F0E1", "#1A1714", "#1A1714", "#C8102E")),
]
MOTIFS = [
    *(design.motif for design in FEATURED_DESIGNS),
    motifs.draw_arches,
    motifs.draw_beams,
    motifs.draw_capsules,
    motifs.draw_contours,
    motifs.draw_quarter_circles,
    motifs.draw_stairs,
    motifs.draw_sunset,
    motifs.draw_triangles,
]
PALETTES = [
    *(design.palette for design in FEATURED_DESIGNS),
    Palette("#F26B3A", "#20130E", "#20130E", "#FCEBD0"),
    Palette("#14213D", "#FFF4DC", "#FCA311", "#FFF4DC"),
    Palette("#BFDCE5", "#12343B", "#12343B", "#E4572E"),
    Palette("#2440C4", "#FFF6E8", "#FF9DB0", "#FFF6E8"),
    Palette("#4A1428", "#F7D9C4", "#E0525E", "#F7C873"),
    Palette("#C7D3B0", "#24331F", "#47663B", "#FBF7E6"),
    Palette("#101820", "#E8F6EF", "#2EC4A6", "#F9DC5C"),
    Palette("#F7E3AF", "#5A2A14", "#C8553D", "#2E6171"),
    Palette("#D9C8F0", "#2C1A54", "#4A2C94", "#FF7B54"),
    Palette("#6B705C", "#FFF3DF", "#23261D", "#F2C98A"),
    Palette("#FAF7F0", "#16213A", "#E63946", "#1D3557"),
    Palette("#D93A6A", "#FFF5EA", "#36102A", "#FFD166"),
    Palette("#2F3E46", "#E9EDDE", "#84A98C", "#F4A261"),
    Palette("#C98B5B", "#24140C", "#3B2114", "#F8ECD7"),
    Palette("#0B0B0F", "#F5EFE0", "#D8402F", "#F5EFE0"),
    Palette("#8FD3C1", "#10302B", "#14524A", "#FFF8E7"),
    Palette("#F4D35E", "#0D3B66", "#0D3B66", "#EE5A3C"),
]


def choose_design(master_id: int) -> Design:
    if master_id in FEATURED_ALBUMS:
        return FEATURED_DESIGNS[list(FEATURED_ALBUMS).index(master_id)]
    # The list lengths are coprime, so consecutive ids use every pair once before any repeats.
    return Design(
        MOTIFS[master_id * 7 % len(MOTIFS)],
        PALETTES[master_id * 11 % len(PALETTES)],
        is_centered=Random(f"alignment {master_id}").random() < 0.25,
    )
