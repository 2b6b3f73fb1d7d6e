import cv2
import numpy as np
import pytest

from rosette.analysis.assessment.measuring import measure_side
from rosette.analysis.images import Photo, RectifiedSide

WIDTH, HEIGHT, BORDER = 1000, 440, 80
PAPER, INK, TABLE = (235, 230, 215), (30, 90, 50), (40, 35, 35)


def draw_note(top_margin=30):
    note = np.full((HEIGHT, WIDTH, 3), PAPER, np.uint8)
    rng = np.random.default_rng(1)
    for top in (top_margin, top_margin + HEIGHT - 130):
        for x in range(30, WIDTH - 40, 8):
            cv2.line(note, (x, top), (x + int(rng.integers(-9, 9)), top + 70), INK, 2)
    cv2.putText(note, "TWENTY", (120, 250), cv2.FONT_HERSHEY_SIMPLEX, 2, INK, 3)
    cv2.circle(note, (860, 220), 50, (190, 40, 40), -1)
    return note


def photograph(note, background=TABLE, has_edges=True):
    height, width = note.shape[:2]
    pixels = cv2.copyMakeBorder(note, *[BORDER] * 4, cv2.BORDER_CONSTANT, value=background)
    corners = np.float32([[0, 0], [width, 0], [width, height], [0, height]]) + BORDER
    return RectifiedSide(note, Photo(pixels), corners, has_edges)


def scale_colors(pixels, factors):
    return (pixels * np.float32(factors)).astype(np.uint8)


def test_flawless_note_shows_no_wear():
    measurements = measure_side(photograph(draw_note()))

    assert (measurements.fold_count, measurements.soiling) == (0, 0)
    assert max(measurements.corner_loss, measurements.edge_loss) < 0.01


def test_vertical_note_is_measured_like_a_horizontal_one():
    note = draw_note()
    note[:, WIDTH // 2 :] = scale_colors(note[:, WIDTH // 2 :], 0.9)

    assert measure_side(photograph(np.rot90(note).copy())).fold_count == 1


def test_creases_from_edge_to_edge_are_counted():
    note = draw_note()
    for x in (WIDTH // 4, WIDTH // 2):
        note[:, x - 3 : x + 3] = scale_colors(note[:, x - 3 : x + 3], 0.85)

    assert measure_side(photograph(note)).fold_count == 2


def test_colored_stripe_is_no_fold():
    note = draw_note()
    note[:, 490:510] = (120, 200, 235)

    assert measure_side(photograph(note)).fold_count == 0


def test_printed_line_that_stops_at_the_frame_is_no_fold():
    note = draw_note()
    note[100:340, 497:503] = 120

    assert measure_side(photograph(note)).fold_count == 0


@pytest.mark.parametrize(
    ("tint", "is_stain"),
    [((0.86, 0.76, 0.58), True), ((0.85, 0.85, 0.85), False), ((1, 1, 0.6), False)],
)
def test_only_a_brown_patch_is_a_stain(tint, is_stain):
    note = draw_note()
    note[170:270, 560:680] = scale_colors(note[170:270, 560:680], tint)

    assert (measure_side(photograph(note)).soiling > 0.01) is is_stain


def test_missing_corners_are_measured():
    note = draw_note()
    for corner in ((0, 0), (WIDTH, 0), (WIDTH, HEIGHT), (0, HEIGHT)):
        cv2.circle(note, corner, 18, TABLE, -1)

    assert measure_side(photograph(note)).corner_loss == pytest.approx(18 / HEIGHT, abs=0.01)


def test_nicked_edges_are_measured():
    note = draw_note()
    for x in (200, 450, 700):
        cv2.circle(note, (x, 0), 20, TABLE, -1)
        cv2.circle(note, (x, HEIGHT), 20, TABLE, -1)

    assert measure_side(photograph(note)).edge_loss > 0.012


@pytest.mark.parametrize("setting", [{"background": PAPER}, {"has_edges": False}])
def test_invisible_outline_is_not_measured(setting):
    measurements = measure_side(photograph(draw_note(), **setting))

    assert (measurements.corner_loss, measurements.edge_loss) == (None, None)


def test_shifted_design_gives_uneven_margins():
    top, bottom = measure_side(photograph(draw_note(top_margin=0))).margins

    assert (top, bottom) == pytest.approx((0, 60 / HEIGHT), abs=0.01)


@pytest.mark.parametrize(
    "degrade",
    [
        lambda note: cv2.GaussianBlur(note, (0, 0), 5),
        lambda note: scale_colors(note, 0.2),
        lambda note: cv2.resize(note, None, fx=0.3, fy=0.3),
    ],
    ids=["blurred", "dark", "small"],
)
def test_poor_photo_is_not_searched_for_wear(degrade):
    measurements = measure_side(photograph(degrade(draw_note())))

    assert (measurements.is_clear, measurements.fold_count) == (False, None)


def test_monochrome_copy_under_warm_light_has_no_color_spread():
    gray = cv2.cvtColor(cv2.cvtColor(draw_note(), cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)

    assert measure_side(photograph(scale_colors(gray, (1, 0.85, 0.65)))).color_spread < 1


def test_colored_note_has_a_wide_color_spread():
    assert measure_side(photograph(draw_note())).color_spread > 10
