from django.db import models


class MediaGrade(models.TextChoices):
    """The Goldmine scale, best first."""

    MINT = "M"
    NEAR_MINT = "NM"
    VERY_GOOD_PLUS = "VG+"
    VERY_GOOD = "VG"
    GOOD_PLUS = "G+"
    GOOD = "G"
    FAIR = "F"
    POOR = "P"


class SleeveGrade(models.TextChoices):
    MINT = "M"
    NEAR_MINT = "NM"
    VERY_GOOD_PLUS = "VG+"
    VERY_GOOD = "VG"
    GOOD_PLUS = "G+"
    GOOD = "G"
    FAIR = "F"
    POOR = "P"
    GENERIC = "Generic"
    NO_SLEEVE = "None"
