import numpy as np
import pytest

from rosette.analysis.geometry import get_image_corners
from rosette.analysis.reading.detector import TextDetector
from rosette.analysis.reading.line_reader import LineReader
from rosette.analysis.reading.recognizer import DRAFT_QUALITY, FULL_QUALITY
from rosette.analysis.reading.region_reader import RegionReader
from rosette.analysis.survey import DRAFT_DETECTION
from tests.analysis.identification.drawing import draw_dollar_front


@pytest.fixture(scope="module", params=[DRAFT_QUALITY, FULL_QUALITY], ids=["draft", "full"])
def reader(request):
    return RegionReader(TextDetector(), LineReader(1, request.param))


def read_texts(reader, pixels):
    region = get_image_corners(pixels)
    quads = reader.detect_quads(pixels, region, DRAFT_DETECTION)
    lines = reader.read_quads(pixels, quads, region, known_lines=[])
    return [line.best_reading.text.replace(" ", "") for line in lines]


def test_both_copies_of_the_serial_are_read(reader):
    assert read_texts(reader, draw_dollar_front()).count("PF31942672E") == 2


def test_upside_down_text_is_read(reader):
    pixels = np.ascontiguousarray(np.rot90(draw_dollar_front(), 2))

    assert read_texts(reader, pixels).count("PF31942672E") == 2
