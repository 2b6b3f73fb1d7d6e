import numpy as np
import pytest

from rosette.analysis.reading.ctc import NumeralDecoder, decode_greedy

SYMBOLS = ["", "0", "5", "S", "๕"]


def create_frames(*frames):
    return np.array([[frame.get(symbol, 0) for symbol in SYMBOLS] for frame in frames], np.float32)


def test_repeated_frames_are_one_character_unless_a_blank_separates_them():
    frames = create_frames({"5": 1}, {"0": 1}, {"0": 1}, {"": 1}, {"0": 1})

    assert decode_greedy(frames, SYMBOLS).text == "500"


def test_numeral_keeps_the_probability_of_a_digit_that_lost_to_a_letter():
    frames = create_frames({"S": 0.6, "5": 0.4}, {"0": 1})

    assert NumeralDecoder(SYMBOLS).decode_numerals(frames)["50"] == pytest.approx(0.4)


def test_digits_of_other_scripts_give_western_numerals():
    assert NumeralDecoder(SYMBOLS, "THAI").decode_numerals(create_frames({"๕": 1})) == {"5": 1}
