"""The names under which Discogs writes grades."""

from ringwear.common.grades import MediaGrade, SleeveGrade

MEDIA_GRADES_BY_NAME = {
    "Mint (M)": MediaGrade.MINT,
    "Near Mint (NM or M-)": MediaGrade.NEAR_MINT,
    "Very Good Plus (VG+)": MediaGrade.VERY_GOOD_PLUS,
    "Very Good (VG)": MediaGrade.VERY_GOOD,
    "Good Plus (G+)": MediaGrade.GOOD_PLUS,
    "Good (G)": MediaGrade.GOOD,
    "Fair (F)": MediaGrade.FAIR,
    "Poor (P)": MediaGrade.POOR,
}
SLEEVE_GRADES_BY_NAME = {
    **{name: SleeveGrade(grade.value) for name, grade in MEDIA_GRADES_BY_NAME.items()},
    "Generic": SleeveGrade.GENERIC,
    "No Cover": SleeveGrade.NO_SLEEVE,
}
