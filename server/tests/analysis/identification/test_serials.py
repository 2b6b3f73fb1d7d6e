from unittest.mock import Mock

import pytest

from rosette.analysis.serials.extraction import extract_serial
from rosette.catalog.entries import SerialFormat
from tests.analysis.identification.recorded_text import create_line

DOLLAR_FORMAT = SerialFormat(masks=("@ ######## [A-Z*]",))
EURO_FORMAT = SerialFormat(masks=("@###########",), checksum="euro")


class RereadingStub:
    """Returns `text` for every second reading."""

    def __init__(self, text):
        self._text = text

    def read_line(self, pixels, corners, is_window=False):
        return create_line(self._text, *corners.mean(axis=0))


def extract(texts, serial_format=DOLLAR_FORMAT, reread_text="", **line_options):
    lines = [create_line(text, y=100 + 200 * i, **line_options) for i, text in enumerate(texts)]
    return extract_serial(RereadingStub(reread_text), None, lines, [], serial_format)


def test_look_alike_is_corrected_by_the_format():
    assert extract(["B 1234567O A", "B 12345670 A"]).serial == "B12345670A"


def test_star_outside_the_detected_box_is_found_by_rereading():
    assert extract(["B 12345678"], reread_text="B 12345678 ★").serial == "B12345678*"


def test_copies_that_differ_give_no_serial():
    assert extract(["B 12345678 A", "B 12345878 A"]).serial is None


def test_copies_that_differ_are_both_kept():
    copies = extract(["B 12345678 A", "B 12345878 A"]).copies

    assert {copy.text for copy in copies} == {"B12345678A", "B12345878A"}


def test_copy_that_lost_a_character_is_not_a_mismatch():
    copies = extract(["B 12345678 A", "B 12456781 A"]).copies

    assert len(copies) == 1


def test_copy_with_its_digits_in_another_order_is_a_mismatch():
    assert len(extract(["B 12345678 A", "B 12453678 A"]).copies) == 2


def test_date_is_no_copy_of_the_serial():
    result = extract(["AE 060080", "01.06.2022"], SerialFormat(masks=("@@ ######",)))

    assert [copy.text for copy in result.copies] == ["AE060080"]


def test_doubtful_reading_is_withheld():
    assert extract(["B 12345678 A"], confidence=0.6).serial is None


def test_repeated_readings_do_not_outvote_an_equally_sure_one():
    texts = ["C 12345678 A"] * 5 + ["G 12345678 A"]

    assert extract(texts, confidence=0.9).serial is None


def test_piece_that_a_window_cuts_from_a_longer_line_is_no_serial():
    line, piece = create_line("12345678"), create_line("1234567")
    reader = Mock(read_line=lambda pixels, corners, is_window=False: piece if is_window else line)

    result = extract_serial(reader, None, [line], [piece.corners], SerialFormat(masks=("#######",)))

    assert result.serial == "12345678"


def test_checksum_chooses_between_copies():
    assert extract(["X12345678903", "X12345678902"], EURO_FORMAT).serial == "X12345678902"


@pytest.mark.parametrize(
    ("text", "expected"), [("ЖБ 1234567", "ЖБ1234567"), ("ЖБ ১২৩৪৫৬৭", "ЖБ1234567")]
)
def test_other_scripts_keep_their_letters_and_get_western_digits(text, expected):
    serial_format = SerialFormat(masks=("[А-Я][А-Я] #######",))

    assert extract([text], serial_format, script="CYRILLIC").serial == expected


def test_serial_of_unknown_format_needs_two_equal_readings():
    assert extract(["AB 123456"], None).serial is None


def test_serial_of_unknown_format_is_read_from_two_copies():
    assert extract(["AB 123456", "AB 123456"], None).serial == "AB123456"
