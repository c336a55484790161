"""A hi-fi system, from the turntable to the speakers."""

from ringwear.accounts.models import User
from ringwear.collection.models import Gear, GearType
from ringwear.collection.services.versions import lock_collection, save_rows

# Type, brand, model and notes.
SYSTEM = [
    (GearType.TURNTABLE, "Thorens", "TD 160", "Dad's, from 1974. New belt and springs last May."),
    (GearType.CARTRIDGE, "Nagaoka", "MP-110", "Tracks at 1.8 g. About 350 hours on this stylus."),
    (
        GearType.AMP,
        "Sansui",
        "AU-317",
        "Recapped in 2023. The phono stage is the reason I keep it.",
    ),
    (GearType.SPEAKERS, "Wharfedale", "Linton", "On their stands, 60 cm from the wall."),
    (GearType.OTHER, "Sennheiser", "HD 600", "For side B after midnight."),
]


def seed_data(user: User) -> None:
    gear = [
        Gear(owner=user, type=gear_type, brand=brand, model=model, notes=notes)
        for gear_type, brand, model, notes in SYSTEM
    ]
    with lock_collection(user.id) as counter:
        save_rows(counter, gear)
