"""Text folding, so that printed, read and typed text can be compared."""

import re
import unicodedata
from functools import cache

# Letters that NFKD leaves whole, and letters that differ only in typeface between languages.
_VARIANTS = str.maketrans("△∧ŁØĐİЁЪѢЄЇيىےکڪةہھךםןףץ", "ΔΛLODIЕЬЕЕІیییككهههכמנפצ", "ـ'’")
_LOOK_ALIKES = str.maketrans(
    "АВЕКМНОРСТУХІЈЅΑΒΕΖΗΙΚΜΝΟΡΤΥΧΓΠΦΛΔ", "ABEKMHOPCTYXIJSABEZHIKMNOPTYXГПФЛД"
)
# Calligraphy scatters the dots that tell these letters apart.
_ARABIC_SKELETONS = str.maketrans("تثنیپٹجخچذڈزژڑشضظغقگ", "ببببببحححددرررسصطعفك")
_SHARED_DIGIT_SCRIPTS = {"KHMER": "THAI", "LAO": "THAI"}
_TOKEN_PATTERN = re.compile(r"\d+|[^\W\d_]+")


def fold_text(text: str) -> str:
    """Return upper case without accents, with ASCII digits and single spaces between tokens."""
    characters = (
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKD", text.upper())
        if not unicodedata.category(character).startswith("M")
    )
    return " ".join(_TOKEN_PATTERN.findall("".join(characters).translate(_VARIANTS)))


def fold_look_alikes(text: str) -> str:
    """Replace upper-case Cyrillic and Greek letters by the Latin letters of the same shape."""
    return text.translate(_LOOK_ALIKES)


def fold_inscription(text: str) -> str:
    return fold_look_alikes(fold_text(text)).translate(_ARABIC_SKELETONS)


@cache
def get_script(character: str) -> str:
    """Return the first word of the character's Unicode name, or "" for ASCII and punctuation."""
    if character.isascii() or unicodedata.category(character)[0] not in "LMN":
        return ""
    name = unicodedata.name(character, "").removeprefix("EXTENDED ")
    return re.split(r"[ -]", name)[0]


def get_digit_script(character: str) -> str:
    """As `get_script`, but Khmer and Lao count as Thai: engraved, their digits look the same."""
    script = get_script(character)
    return _SHARED_DIGIT_SCRIPTS.get(script, script)
