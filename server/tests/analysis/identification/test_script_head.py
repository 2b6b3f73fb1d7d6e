import numpy as np

from rosette.analysis.reading.script_head import ScriptHead
from rosette.catalog import get_catalog
from rosette.catalog.text import get_script

HEAD = ScriptHead()


def decode_symbols(text):
    frames = np.eye(len(HEAD.symbols), dtype=np.float32)[[HEAD.symbols.index(s) for s in text]]
    return HEAD.decode_reading(frames).text


def test_greek_form_of_a_letter_is_kept_in_a_cyrillic_word():
    assert decode_symbols("РУБΛЕЙ") == "РУБЛЕЙ"


def test_number_runs_left_to_right_inside_hebrew():
    assert decode_symbols("םילקש 20") == "20 שקלים"


def test_head_knows_every_hangul_syllable_of_the_issuers_names():
    names = "".join(name for item in get_catalog().issuers.values() for name in item.printed_names)

    assert {symbol for symbol in names if get_script(symbol) == "HANGUL"} <= set(HEAD.symbols)
