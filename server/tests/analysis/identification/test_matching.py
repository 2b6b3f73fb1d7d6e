from pathlib import Path

import numpy as np
import pytest

from rosette.analysis.findings import MatchLevel
from rosette.analysis.matching.colors import measure_color_agreement, measure_color_shares
from rosette.analysis.matching.decision import decide_match
from rosette.analysis.matching.evidence import collect_evidence
from rosette.analysis.matching.identification import build_identification
from rosette.analysis.matching.matcher import Matcher
from rosette.analysis.matching.note_lines import list_note_lines
from rosette.catalog.loader import load_catalog
from tests.analysis.identification.recorded_text import NOTE_CORNERS, create_line

MATCHER = Matcher(load_catalog([Path(__file__).with_name("arcadia.yaml")]))
GREEN_SHARES = measure_color_shares(np.array([[[90, 170, 100]] * 8 + [[240] * 3] * 2], np.uint8))
ISSUER_LINE = create_line("RESERVE BANK OF ARCADIA", y=50)
FIVE_WORDS = create_line("FIVE CROWNS", y=400)


def create_evidence(lines, corners=NOTE_CORNERS):
    return [collect_evidence(MATCHER.vocabulary, lines, corners, GREEN_SHARES, has_outline=True)]


def match_lines(*lines):
    return decide_match(MATCHER, create_evidence(lines))


def identify(*lines, corners=NOTE_CORNERS):
    evidence = create_evidence(lines, corners)
    match = decide_match(MATCHER, evidence)
    if match is None or match.level is None:
        return None
    return build_identification(match, match.level, evidence, MATCHER.vocabulary)


def test_misread_issuer_name_still_matches():
    assert identify(create_line("RESERUE BANKOF ARCAD1A", y=50), FIVE_WORDS).issuer_id == "xa-bank"


def test_short_word_of_a_name_is_found_in_its_context():
    hits = MATCHER.vocabulary.find_words([create_line("RESERVEBNKOFARCADIA")])

    assert "BANK" in hits


def test_part_of_a_name_does_not_stand_for_the_rest():
    assert "ARCADIA" not in MATCHER.vocabulary.find_words([create_line("RESERVE BANK OF")])


def test_khmer_name_is_found_without_its_vowel_signs():
    name = create_line("ធនគរជតអកឌ", y=50, script="KHMER")

    assert identify(name, create_line("100", 880, 420, height=110)).issuer_id == "xa-bank"


def test_khmer_numeral_counts_when_it_is_read_as_thai():
    assert identify(ISSUER_LINE, create_line("๑๐๐", 880, 420, height=110)).face_value == 100


def test_numeral_and_serial_without_a_word_are_no_match():
    serials = (create_line("KL 4829137", 200, 100), create_line("KL 4829137", 200, 400))

    assert identify(*serials, create_line("100", 880, 420, height=110)) is None


def test_number_word_does_not_count_inside_a_longer_one():
    assert identify(ISSUER_LINE, create_line("FIVE HUNDRED CROWNS", y=400)).face_value == 500


def test_number_words_are_joined_across_lines():
    lines = (create_line("FIVE", y=380), create_line("HUNDRED CROWNS", y=412))

    assert identify(ISSUER_LINE, *lines).face_value == 500


def test_numeral_is_multiplied_by_a_scale_word_elsewhere():
    lines = (create_line("50", 880, 420, height=110), create_line("THOUSAND CROWNS", 300, 250))

    assert identify(ISSUER_LINE, *lines).face_value == 50_000


def test_chinese_is_read_from_right_to_left():
    lines = (create_line("行銀源桃", y=50), create_line("圓佰伍", y=400))

    assert identify(*lines).face_value == 500


def test_large_numeral_outweighs_a_small_digit():
    lines = (create_line("100", 880, 420, height=110), create_line("5", 300, 250, height=20))

    assert identify(ISSUER_LINE, *lines).face_value == 100


def test_caption_settles_the_value_without_a_numeral():
    assert identify(ISSUER_LINE, create_line("PURPLE HERON")).face_value == 50


def test_issuer_without_a_value_is_no_match():
    assert identify(ISSUER_LINE) is None


def test_prose_that_shares_a_few_words_is_no_match():
    prose = "Simmer five minutes, then reserve the stock and serve in a silver dish with rice"

    assert identify(create_line(prose, y=100), create_line(prose.swapcase(), y=300)) is None


def test_series_that_nothing_tells_apart_are_a_likely_match():
    assert identify(ISSUER_LINE, FIVE_WORDS).match_level is MatchLevel.LIKELY


def test_likely_match_offers_the_other_series():
    identification = identify(ISSUER_LINE, FIVE_WORDS)

    assert {identification.type_id, *identification.alternative_type_ids} == {
        "xa-1960-5",
        "xa-2000-5",
    }


@pytest.mark.parametrize(
    "clue",
    [
        create_line("1966"),
        create_line("PAYABLE IN SILVER ON DEMAND"),
        create_line("K 482913"),
        create_line("5", 100, 80, height=110),
    ],
    ids=["year", "inscription", "serial shape", "numeral position"],
)
def test_one_clue_tells_the_series_apart(clue):
    assert identify(ISSUER_LINE, FIVE_WORDS, clue).type_id == "xa-1960-5"


def test_year_in_another_calendar_is_converted():
    assert identify(ISSUER_LINE, FIVE_WORDS, create_line("๒๕๔๘")).year == 2005


def test_year_is_read_from_a_date_in_digits():
    assert identify(ISSUER_LINE, FIVE_WORDS, create_line("28.11.1966")).year == 1966


def test_old_style_one_is_read_in_a_year():
    assert identify(ISSUER_LINE, FIVE_WORDS, create_line("SERIES I966")).year == 1966


def test_numeral_position_counts_on_a_note_that_was_read_sideways():
    sideways_corners = np.roll(NOTE_CORNERS, -1, axis=0)
    numeral = create_line("5", 100, 80, height=110)

    identification = identify(ISSUER_LINE, FIVE_WORDS, numeral, corners=sideways_corners)

    assert identification.type_id == "xa-1960-5"


def test_year_at_the_edge_of_a_gap_in_the_catalog_is_only_likely():
    clues = (create_line("PAYABLE IN SILVER ON DEMAND"), create_line("1975", y=320))

    assert identify(ISSUER_LINE, FIVE_WORDS, *clues).match_level is MatchLevel.LIKELY


def test_inscription_without_a_year_or_a_position_is_only_likely():
    clues = (create_line("PAYABLE IN SILVER ON DEMAND"), create_line("K 482913", y=320))

    assert identify(ISSUER_LINE, FIVE_WORDS, *clues).match_level is MatchLevel.LIKELY


def test_year_well_inside_a_series_makes_a_match_beside_a_gap_strong():
    clues = (create_line("PAYABLE IN SILVER ON DEMAND"), create_line("1966", y=320))

    assert identify(ISSUER_LINE, FIVE_WORDS, *clues).match_level is MatchLevel.STRONG


def test_year_outweighs_a_clause_that_only_another_series_lists():
    clause = create_line("COUNTERFEITERS WILL BE PUNISHED WITH LIFELONG IMPRISONMENT", height=20)

    identification = identify(ISSUER_LINE, FIVE_WORDS, clause, create_line("2005", y=320))

    assert identification.type_id == "xa-2000-5"


def test_unknown_captions_in_place_of_listed_wording_count_against_the_series():
    lines = (ISSUER_LINE, FIVE_WORDS, create_line("1966", y=320))
    captions = (create_line("ADMIRAL QUENTIN", y=150), create_line("LIGHTHOUSE", y=200))

    assert match_lines(*lines, *captions).series_score < match_lines(*lines).series_score


def test_life_span_is_not_the_year_of_issue():
    assert identify(ISSUER_LINE, FIVE_WORDS, create_line("1901-1966")).year is None


def test_year_after_every_series_gives_a_partial_match():
    identification = identify(ISSUER_LINE, FIVE_WORDS, create_line("2021"))

    assert (identification.match_level, identification.year) == (MatchLevel.PARTIAL, 2021)


def test_value_outside_the_catalog_gives_a_partial_match():
    identification = identify(ISSUER_LINE, create_line("TWO THOUSAND CROWNS", y=400))

    assert (identification.type_id, identification.face_value) == (None, 2000)


def test_anniversary_value_in_words_gives_a_partial_match():
    assert identify(ISSUER_LINE, create_line("SEVENTY CROWNS", y=400)).face_value == 70


def test_color_agrees_more_with_its_own_name():
    green, red = (measure_color_agreement(GREEN_SHARES, (color,)) for color in ("green", "red"))

    assert green > 0.8 > 0.2 > red


def test_catalog_word_far_from_both_serials_is_not_on_the_note():
    serials = (create_line("K 482913", 200, 100), create_line("K 482913", 800, 400))
    book_title = create_line("ARCADIA", 500, 1400)

    assert list_note_lines(MATCHER, [ISSUER_LINE, *serials, book_title]) == [ISSUER_LINE, *serials]
