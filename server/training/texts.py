"""Generates the text of training lines, and their labels."""

import re
import unicodedata
from collections import Counter
from functools import cache
from pathlib import Path
from random import Random

from unicode_rbnf import RbnfEngine

from rosette.catalog import get_catalog
from training.scripts import Script

DICTIONARY_DIRECTORY = Path("/usr/share/hunspell")
MAX_TEXT_LENGTH = 22
COMMON_SYLLABLE_COUNT = 220
ISSUER_NAME_SHARE = 0.3
VIRAMA_CLASS = 9
WORD_KIND_WEIGHTS = {"vocabulary": 25, "number_words": 20, "letters": 5, "digits": 4, "other": 46}
WESTERN_DIGITS = "0123456789"
_NUMBER_PATTERN = re.compile(r"\d+(?:[./]\d+)*")


def convert_to_label(text: str, script: Script) -> str:
    """Return `text` in upper case and in visual order, without the marks that matching ignores."""
    label = "".join(char for char in text.upper() if not unicodedata.category(char).startswith("M"))
    if script.is_right_to_left and any(map(str.isalpha, label)):
        return _NUMBER_PATTERN.sub(lambda number: number[0][::-1], label[::-1])
    return label


def generate_text(script: Script, random: Random) -> str:
    if random.random() < script.number_share:
        serial_share = 0.8 if script.name == "cyrillic" else 0.35
        generate = _generate_serial if random.random() < serial_share else _generate_numeral
        digits = str.maketrans(WESTERN_DIGITS, random.choice(script.digits))
        return generate(script, random).translate(digits)
    words = [_generate_word(script, random) for _ in range(random.choice((1, 1, 2, 2, 3)))]
    return _vary_case(_truncate_words(words), random)


def sample_inscription(script: Script, random: Random) -> str:
    """Return consecutive words of a catalog inscription, or other text if `script` has none."""
    inscriptions = _list_inscriptions(script, is_name=random.random() < ISSUER_NAME_SHARE)
    if not inscriptions:
        return generate_text(script, random)
    words = random.choice(inscriptions).split()
    start = random.choice((0, random.randrange(len(words))))
    return _vary_case(_truncate_words(words[start:]), random)


def _generate_numeral(script: Script, random: Random) -> str:
    kind = random.random()
    if kind < 0.6:
        return str(_choose_denomination(random))
    if kind < 0.8:
        is_hijri = script.is_right_to_left and random.random() < 0.5
        return str(random.randint(1300, 1450) if is_hijri else random.randint(1860, 2035))
    if kind < 0.85:
        return f"{random.randint(1900, 2035)}/{random.randint(1, 12)}/{random.randint(1, 31)}"
    return str(random.randrange(10 ** random.randint(1, 4)))


def _choose_denomination(random: Random) -> int:
    leading_digits = random.choices((1, 2, 5, 25, 3), weights=(10, 7, 9, 1.5, 0.7))[0]
    zero_count = random.choices(range(7), weights=(9, 10, 7, 4, 2, 0.7, 0.3))[0]
    return int(f"{leading_digits}{'0' * zero_count}")


def _generate_serial(script: Script, random: Random) -> str:
    digits = "".join(random.choices(WESTERN_DIGITS, k=random.randint(5, 9)))
    if not script.serial_letters:
        return digits
    letters = random.choices(script.serial_letters, k=random.choice((1, 2, 2)))
    if script.name == "latin":
        suffix = random.choice(("", random.choice(script.serial_letters)))
        return "".join(letters) + random.choice(("", " ")) + digits + suffix
    if script.name == "thai":
        return f"{digits[0]}{letters[0]} {digits[1:]}"
    prefix = "".join(random.choice((letter, letter, letter.lower())) for letter in letters)
    return prefix + random.choice(("", " ", " ")) + digits


def _generate_word(script: Script, random: Random) -> str:
    kind = random.choices(tuple(WORD_KIND_WEIGHTS), tuple(WORD_KIND_WEIGHTS.values()))[0]
    if kind == "vocabulary":
        return random.choice(script.vocabulary.split())
    if kind == "number_words" and script.languages:
        engine = _get_number_engine(random.choice(script.languages))
        words = engine.format_number(_choose_denomination(random)).text
        return _remove_unknown_characters(words, script) or random.choice(script.vocabulary.split())
    if kind == "letters":
        return "".join(random.choices(_list_base_letters(script), k=random.randint(2, 6)))
    if kind == "digits":
        digits = str.maketrans(WESTERN_DIGITS, script.digits[0])
        return str(random.randint(1, 2035)).translate(digits)
    if not script.dictionaries:
        return _join_word_halves(script, random)
    return random.choice(_load_words(script, random.choice(script.dictionaries)))


def _join_word_halves(script: Script, random: Random) -> str:
    """Stand in for a dictionary: the start of one known word, and the end of another."""
    first, second = random.choices(script.vocabulary.split(), k=2)
    first_cut, second_cut = (random.choice(_list_cuts(word)) for word in (first, second))
    return first[:first_cut] + second[second_cut:] or first


def _list_cuts(word: str) -> list[int]:
    """Return the indexes of the letters that start a syllable, which a stacked one does not."""
    return [
        index
        for index, character in enumerate(word)
        if character.isalpha() and unicodedata.combining(word[index - 1]) != VIRAMA_CLASS
    ] or [0]


def _truncate_words(words: list[str]) -> str:
    text = " ".join(words)
    if len(text) <= MAX_TEXT_LENGTH:
        return text
    return text[: MAX_TEXT_LENGTH + 1].rsplit(" ", 1)[0]


def _vary_case(text: str, random: Random) -> str:
    return random.choices((text.upper(), text.title(), text.lower()), weights=(7, 1.5, 1.5))[0]


def _remove_unknown_characters(text: str, script: Script) -> str:
    known = {*_list_letters(script), *WESTERN_DIGITS, *"".join(script.digits), " "}
    kept = (char for char in text if char.upper() in known or _is_syllable_of(script, char))
    return " ".join("".join(kept).split())


def _is_syllable_of(script: Script, character: str) -> bool:
    return script.name == "hangul" and "가" <= character <= "힣"


@cache
def _get_number_engine(language: str) -> RbnfEngine:
    return RbnfEngine.for_language(language)


@cache
def _list_letters(script: Script) -> str:
    """Hangul declares no `letters`; it uses its dictionary's most common syllables."""
    if script.letters or not script.dictionaries:
        return script.letters
    counts = Counter("".join(_read_dictionary(script.dictionaries[0])))
    syllables = [char for char, _ in counts.most_common() if _is_syllable_of(script, char)]
    return "".join(syllables[:COMMON_SYLLABLE_COUNT])


@cache
def _list_base_letters(script: Script) -> list[str]:
    return [letter for letter in _list_letters(script) if letter.isalpha()]


def _read_dictionary(name: str) -> list[str]:
    text = (DICTIONARY_DIRECTORY / f"{name}.dic").read_text(encoding="utf-8")
    lines = unicodedata.normalize("NFC", text).splitlines()[1:]
    return [line.partition("/")[0].strip() for line in lines]


@cache
def _load_words(script: Script, dictionary_name: str) -> list[str]:
    letters = set(_list_letters(script))
    words = _read_dictionary(dictionary_name)
    return [word for word in words if 1 < len(word) <= 11 and set(word.upper()) <= letters]


@cache
def _list_inscriptions(script: Script, *, is_name: bool) -> list[str]:
    """Return the issuers' names, or else all other inscriptions."""
    phrases = {
        phrase
        for item in get_catalog().types.values()
        for phrase in (
            item.issuer.printed_names
            if is_name
            else (*item.words, *item.front.text, *item.back.text)
        )
    }
    cleaned = {phrase: _remove_unknown_characters(phrase, script) for phrase in phrases}
    return sorted(
        {
            text
            for phrase, text in cleaned.items()
            if len(text) >= 0.85 * len(phrase) and any(map(str.isalpha, text))
        }
    )
