"""What a serial number's characters say."""

import re
import unicodedata

from rosette.analysis.report import FancySerial, SerialLetterMeaning
from rosette.catalog.entries import SerialFormat
from rosette.catalog.masks import SerialMask, find_matching_mask

MIN_FANCY_DIGIT_COUNT = 6
MAX_LOW_SERIAL = 100
_LADDERS = ("01234567890", "09876543210")
_LATIN_TO_CYRILLIC = str.maketrans("ABCEHKMOPTXY", "АВСЕНКМОРТХУ")


def normalize_serial(text: str) -> str:
    """Drop spaces, write a star as `*` and every digit as ASCII, and capitalize Latin letters."""
    characters = (
        character.upper() if character.isascii() else str(unicodedata.decimal(character, character))
        for character in "".join(text.split())
    )
    return re.sub("[★☆✱✶]", "*", "".join(characters))


def find_serial_mask(masks: tuple[str, ...], serial: str) -> SerialMask | None:
    """Match in either case, accepting Latin look-alikes for Cyrillic letters."""
    capitalized = normalize_serial(serial).upper()
    return find_matching_mask(masks, capitalized) or find_matching_mask(
        masks, capitalized.translate(_LATIN_TO_CYRILLIC)
    )


def format_serial(serial: str, serial_format: SerialFormat | None) -> str:
    mask = find_serial_mask(serial_format.masks, serial) if serial_format else None
    return mask.format_serial(serial) if mask else serial


def explain_serial_letters(
    serial: str | None, serial_format: SerialFormat | None
) -> tuple[SerialLetterMeaning, ...]:
    if not serial or not serial_format or not find_serial_mask(serial_format.masks, serial):
        return ()
    letters = dict(enumerate(serial.upper()))
    return tuple(
        SerialLetterMeaning(letter=letter, label=entry.label, meaning=entry.meanings[letter])
        for entry in serial_format.letters
        if (letter := letters.get(entry.index, "")) in entry.meanings
    )


def find_fancy_patterns(serial: str) -> tuple[FancySerial, ...]:
    """Classify the longest run of digits. All zeros marks a specimen, not a fancy serial."""
    digits = max(re.findall("[0-9]+", normalize_serial(serial)), key=len, default="")
    if len(digits) < MIN_FANCY_DIGIT_COUNT or not digits.strip("0"):
        return ()
    if len(set(digits)) == 1:
        return (FancySerial.SOLID,)
    is_low = int(digits) <= MAX_LOW_SERIAL
    patterns = {
        FancySerial.LOW: is_low,
        FancySerial.RADAR: digits == digits[::-1],
        FancySerial.REPEATER: re.fullmatch(r"(\d+)\1+", digits) is not None,
        FancySerial.LADDER: any(digits in ladder for ladder in _LADDERS),
        FancySerial.BINARY: len(set(digits)) == 2 and not is_low,
    }
    return tuple(pattern for pattern, is_present in patterns.items() if is_present)
