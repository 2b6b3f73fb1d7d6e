import subprocess
import sys

import pytest
from msgspec.structs import replace

from rosette.analysis.assessment.identity import UnidentifiedNoteError
from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import Category, ManualEntry, PrintingError, Traits
from rosette.catalog.entries import Rarity
from tests.analysis.assessment.builders import make_findings, make_report

MANUAL_ENTRY = ManualEntry(
    country="Tonga", country_code="TO", denomination="1 Pound", pick_number="11"
)


def test_series_name_selects_the_variety():
    report = make_report(make_findings(serial=None, series_name="2013"))

    assert (report.series, report.year, report.pick_number) == ("2013", 2013, "541")


def test_variety_without_a_year_in_its_name_qualifies_the_series():
    assert make_report(make_findings("mark-5000")).series == "Mark series · Red seal"


def test_serial_prefix_selects_the_variety():
    report = make_report(make_findings(serial="PF90853557B"))

    assert (report.series, report.year) == ("2017A", 2017)


def test_year_with_two_varieties_gives_their_shared_facts():
    report = make_report(make_findings(serial=None, year=2017))

    assert report.series == "Modern series"
    assert (report.pick_number, report.signatures) == ("546", ("Carranza", "Mnuchin"))


def test_unread_variety_gives_no_fact_that_differs_between_varieties():
    report = make_report(make_findings(serial=None))

    assert (report.year, report.pick_number, report.signatures) == (None, None, ())
    assert report.type_years == (2004, None)


def test_unlisted_year_borrows_no_signatures():
    report = make_report(make_findings(serial=None, year=2021))

    assert (report.year, report.signatures) == (2021, ())


def test_rare_variety_is_not_assumed():
    assert make_report(make_findings("classic-20")).rarity is Rarity.COMMON


def test_corrected_year_selects_the_rare_variety():
    report = make_report(make_findings("classic-20", series_name="1914", year=1914), year=1928)

    assert (report.rarity, report.pick_number) == (Rarity.RARE, "422c")


def test_partial_match_has_no_pick_number_value_or_score():
    report = make_report(make_findings(None))

    assert (report.denomination, report.history) == ("20 Dollars", "The issuer's history.")
    assert (report.pick_number, report.value, report.authenticity.score) == (None, None, None)


def test_partial_match_with_an_ambiguous_currency_has_no_unit():
    report = make_report(make_findings(None, issuer_id="union", face_value=2000))

    assert (report.denomination, report.currency_code) == ("2,000", None)


def test_type_that_left_the_catalog_becomes_a_partial_match():
    findings = make_findings()
    identification = replace(findings.identification, type_id="removed")

    report = make_report(replace(findings, identification=identification))

    assert report.match_level is MatchLevel.PARTIAL


def test_corrected_type_replaces_the_match():
    report = make_report(make_findings(alternative_type_ids=("classic-20",)), type_id="euro-10")

    assert (report.type_id, report.match_level, report.alternative_type_ids) == (
        "euro-10",
        None,
        (),
    )


def test_corrected_type_drops_a_year_outside_its_range():
    assert make_report(make_findings(year=2017), type_id="classic-20").year is None


def test_manual_entry_needs_no_findings():
    report = make_report(None, manual_entry=MANUAL_ENTRY, year=1944)

    assert (report.country, report.pick_number, report.year) == ("Tonga", "11", 1944)
    assert (report.value, report.grade, report.authenticity.score) == (None, None, None)


def test_note_that_nothing_identifies_is_rejected():
    with pytest.raises(UnidentifiedNoteError):
        make_report(None)


@pytest.mark.parametrize(
    ("type_id", "corrections", "expected"),
    [
        ("novelty-1", {"traits": Traits(star=True)}, Category.REPLICA),
        ("military-1", {"traits": Traits(star=True)}, Category.ERROR_STAR),
        ("modern-20", {"traits": Traits(error=PrintingError.OTHER)}, Category.ERROR_STAR),
        ("military-1", {}, Category.MILITARY),
        ("jubilee-5", {"year": 1900}, Category.COMMEMORATIVE),
        ("classic-20", {}, Category.VINTAGE),
        ("modern-20", {}, Category.US),
        ("euro-10", {}, Category.WORLD),
        ("modern-20", {"manual_entry": MANUAL_ENTRY, "year": 1928}, Category.VINTAGE),
        ("modern-20", {"manual_entry": MANUAL_ENTRY, "year": 1929}, Category.WORLD),
    ],
)
def test_category_follows_the_order_of_precedence(type_id, corrections, expected):
    assert make_report(make_findings(type_id), **corrections).category is expected


def test_report_builder_imports_no_image_library():
    program = (
        "import sys, rosette.analysis.assessment; print({'cv2', 'onnxruntime'} & set(sys.modules))"
    )

    output = subprocess.check_output([sys.executable, "-c", program], text=True)

    assert output.strip() == "set()"
