from dataclasses import replace
from pathlib import Path

import msgspec

from rosette.analysis.matching.timeline import Timeline
from rosette.catalog.entries import Tender
from rosette.catalog.loader import load_catalog

TEMPLATE = load_catalog([Path(__file__).with_name("arcadia.yaml")]).types["xa-1960-5"]


def create_type(first_year, last_year, **changes):
    return replace(TEMPLATE, years=(first_year, last_year), **changes)


def is_near_gap(note_type, *other_types, year=None, issuer_years=(1950, None), pauses=()):
    issuer = msgspec.structs.replace(TEMPLATE.issuer, years=issuer_years, pauses=pauses)
    return Timeline(issuer, [note_type, *other_types]).is_near_gap(note_type, year)


def test_series_that_follow_one_another_leave_no_gap():
    assert not is_near_gap(create_type(1950, 1989), create_type(1990, None))


def test_missing_series_between_two_others_is_a_gap():
    assert is_near_gap(create_type(1950, 1979), create_type(1990, None))


def test_known_pause_is_no_gap():
    assert not is_near_gap(create_type(1950, 1979), create_type(1990, None), pauses=((1980, 1989),))


def test_gap_of_another_era_does_not_count():
    assert not is_near_gap(create_type(2000, None), create_type(1960, 1999))


def test_missing_current_series_counts_for_every_era():
    assert is_near_gap(create_type(1950, 1969), create_type(1970, 2015))


def test_missing_current_series_counts_more_than_an_older_gap():
    note_type = create_type(1950, 1979)
    older_gap, current_gap = (
        Timeline(TEMPLATE.issuer, [note_type, create_type(1990, last_year)]).score_gap(
            note_type, year=None
        )
        for last_year in (None, 2015)
    )

    assert current_gap < older_gap < 0


def test_years_after_the_issuer_closed_are_no_gap():
    assert not is_near_gap(create_type(1950, 1990), issuer_years=(1950, 1990))


def test_year_read_far_from_the_gap_rules_it_out():
    assert not is_near_gap(create_type(1950, 1979), create_type(1990, None), year=1965)


def test_year_read_next_to_the_gap_does_not_rule_it_out():
    assert is_near_gap(create_type(1950, 1979), create_type(1990, None), year=1979)


def test_commemorative_does_not_fill_a_gap():
    commemorative = create_type(1980, 1989, is_commemorative=True)

    assert is_near_gap(create_type(1950, 1979), commemorative, create_type(1990, None))


def test_spendable_value_without_a_successor_is_a_gap():
    other_value = create_type(1950, None, face_value=1)

    assert is_near_gap(create_type(1950, 2003, tender=Tender.CURRENT), other_value)


def test_withdrawn_value_needs_no_successor():
    other_value = create_type(1950, None, face_value=1)

    assert not is_near_gap(create_type(1950, 2003, tender=Tender.WITHDRAWN), other_value)
