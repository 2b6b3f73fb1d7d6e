import json
import socket
import subprocess
import sys
from unittest.mock import Mock

import cv2
import numpy as np
import pytest
from PIL import Image

from rosette.analysis.findings import AnalysisFailedError, FailureCode, MatchLevel
from rosette.analysis.images import Photo
from rosette.analysis.pipeline import Analyzer
from rosette.catalog import get_catalog
from tests.analysis.identification.drawing import (
    draw_dollar_back,
    draw_dollar_front,
    draw_note,
    draw_table,
    photograph_note,
)

FRONT = photograph_note(draw_dollar_front())
BACK = photograph_note(draw_dollar_back())


@pytest.fixture(scope="module")
def analyzer():
    return Analyzer(get_catalog())


@pytest.fixture(scope="module")
def front_findings(analyzer):
    return analyzer.analyze([FRONT]).findings


def get_failure_code(analyzer, pixels):
    with pytest.raises(AnalysisFailedError) as failure:
        analyzer.analyze([Photo(pixels)])
    return failure.value.code


def test_front_is_a_strong_match(front_findings):
    identification = front_findings.identification

    assert (identification.type_id, identification.match_level) == (
        "us-frn-2004-20",
        MatchLevel.STRONG,
    )


def test_serial_is_read(front_findings):
    assert front_findings.serial == "PF31942672E"


def test_both_serial_copies_are_covered(front_findings):
    boxes = front_findings.sides[0].cover_boxes

    for x, y in ((0.19, 0.27), (0.73, 0.66)):
        assert any(box.x < x < box.x + box.w and box.y < y < box.y + box.h for box in boxes)


def test_series_name_is_read(front_findings):
    assert front_findings.identification.series_name == "2017A"


def test_star_is_part_of_the_serial(analyzer):
    photo = photograph_note(draw_dollar_front("PF 01942672 *"))

    assert analyzer.analyze([photo]).findings.serial == "PF01942672*"


@pytest.mark.parametrize("quarter_turns", [1, 2, 3])
def test_turned_photo_is_rectified_upright(analyzer, quarter_turns):
    photo = Photo(np.ascontiguousarray(np.rot90(FRONT.pixels, quarter_turns)))

    lines = analyzer.analyze([photo]).findings.sides[0].lines

    assert next(line for line in lines if "FEDERAL" in line.text).box.y < 0.1


def test_dim_photo_is_identified(analyzer):
    findings = analyzer.analyze([Photo(FRONT.pixels // 5)]).findings

    assert findings.identification.face_value == 20


def test_back_alone_is_recognized_as_the_back(analyzer):
    assert analyzer.analyze([BACK]).findings.sides[0].side == "back"


def test_sides_in_the_wrong_order_are_told_apart(analyzer):
    findings = analyzer.analyze([BACK, FRONT]).findings

    assert [side.side for side in findings.sides] == ["back", "front"]


def test_sides_of_one_note_agree(analyzer):
    assert analyzer.analyze([FRONT, BACK]).findings.sides_agree is True


def test_sides_of_different_notes_disagree(analyzer):
    other_back = photograph_note(draw_dollar_back("50", "FIFTY DOLLARS", "U.S. CAPITOL"))

    assert analyzer.analyze([FRONT, other_back]).findings.sides_agree is False


def test_back_that_shows_nothing_leaves_the_front_identified(analyzer):
    findings = analyzer.analyze([FRONT, Photo(np.zeros((1, 1, 3), np.uint8))]).findings

    assert findings.identification.face_value == 20


def test_second_photo_of_a_page_leaves_the_front_identified(analyzer):
    page = draw_note(
        [("Simmer gently with chopped parsley", 0.5, y / 10, 0.08) for y in range(1, 10)]
    )

    assert analyzer.analyze([FRONT, Photo(page)]).findings.identification.face_value == 20


def test_empty_table_is_not_a_banknote(analyzer):
    assert get_failure_code(analyzer, draw_table()) is FailureCode.NOT_BANKNOTE


def test_black_photo_is_unreadable(analyzer):
    assert get_failure_code(analyzer, draw_table() // 20) is FailureCode.UNREADABLE_PHOTO


def test_blurred_note_is_unreadable(analyzer):
    blurred = cv2.GaussianBlur(FRONT.pixels, (0, 0), 14)

    assert get_failure_code(analyzer, blurred) is FailureCode.UNREADABLE_PHOTO


@pytest.mark.parametrize("shape", [(1, 1, 3), (2400, 3, 3)])
def test_tiny_photo_is_unreadable(analyzer, shape):
    pixels = np.full(shape, 200, np.uint8)

    assert get_failure_code(analyzer, pixels) is FailureCode.UNREADABLE_PHOTO


def test_note_with_only_a_numeral_is_unidentified(analyzer):
    photo = photograph_note(draw_note([("50", 0.12, 0.2, 0.25), ("50", 0.88, 0.8, 0.25)]))

    assert get_failure_code(analyzer, photo.pixels) is FailureCode.UNIDENTIFIED


def test_loading_and_analyzing_open_no_socket(monkeypatch):
    create_socket = Mock()
    monkeypatch.setattr(socket, "socket", create_socket)

    Analyzer(get_catalog()).analyze([FRONT])

    create_socket.assert_not_called()


def test_telemetry_is_disabled_before_onnx_runtime_is_imported():
    script = """
import os, sys
def check_import(event, arguments):
    if event == "import" and arguments[0] == "onnxruntime":
        print(os.environ.get("ORT_DISABLE_TELEMETRY"))
sys.addaudithook(check_import)
import rosette.analysis.pipeline
"""

    output = subprocess.check_output([sys.executable, "-c", script], env={}, text=True)

    assert output.split()[0] == "1"


def test_command_prints_one_line_per_image_without_any_setting(tmp_path):
    note_path, broken_path = tmp_path / "note.jpg", tmp_path / "broken.jpg"
    Image.fromarray(FRONT.pixels).save(note_path)
    broken_path.write_bytes(b"not an image")
    command = [sys.executable, "-m", "flask", "identify-images", note_path, broken_path]

    results = map(json.loads, subprocess.check_output(command, env={}).splitlines())

    assert [(item["status"], item["faceValue"]) for item in results] == [
        ("done", 20),
        ("failed", None),
    ]
