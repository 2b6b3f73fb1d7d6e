"""Assembles the report."""

import re
from collections.abc import Mapping

from msgspec.structs import replace

from rosette.analysis.assessment.authenticity import assess_authenticity
from rosette.analysis.assessment.evidence import Evidence
from rosette.analysis.assessment.grading import describe_owner_grade, estimate_grade
from rosette.analysis.assessment.identity import (
    Identity,
    get_shared_value,
    resolve_identity,
    select_most_common,
)
from rosette.analysis.assessment.markings import has_specimen_overprint
from rosette.analysis.assessment.serials import (
    explain_serial_letters,
    find_fancy_patterns,
    format_serial,
)
from rosette.analysis.assessment.traits import find_traits
from rosette.analysis.assessment.valuation import estimate_value
from rosette.analysis.findings import Findings
from rosette.analysis.report import Category, Corrections, Report, Traits, Value, Verdict
from rosette.catalog.models import Catalog

FIRST_MODERN_YEAR = 1929
SERIES_YEAR_PATTERN = re.compile(r"\d{4}")


def build_report(
    findings: Findings | None,
    corrections: Corrections,
    catalog: Catalog,
    units_per_usd: Mapping[str, float],
) -> Report:
    """Raise UnidentifiedNoteError if `findings` is None and `corrections` names no note."""
    identity = resolve_identity(findings, corrections, catalog)
    evidence = _collect_evidence(identity, findings, corrections)
    authenticity = assess_authenticity(evidence, corrections.checklist_answers)
    is_replica = authenticity.verdict is Verdict.REPLICA
    is_specimen = not is_replica and has_specimen_overprint(evidence.sides)
    is_money = not is_replica and not is_specimen
    note_type, issuer, serial = identity.note_type, identity.issuer, identity.serial

    traits = corrections.traits or (find_traits(evidence) if is_money else Traits())
    fancy_serials = find_fancy_patterns(serial) if serial and is_money else ()
    grade = (
        describe_owner_grade(corrections.grade)
        if corrections.grade
        else estimate_grade([side.measurements for side in evidence.sides])
    )
    common_varieties = select_most_common(identity.varieties)
    value = estimate_value(identity, grade, traits, fancy_serials, units_per_usd)
    report = Report(
        match_level=identity.match_level,
        type_id=note_type.id if note_type else None,
        alternative_type_ids=tuple(alternative.id for alternative in identity.alternatives),
        country=identity.country,
        country_code=identity.country_code,
        issuer=issuer.name if issuer else None,
        denomination=identity.denomination,
        face_value=identity.face_value,
        currency_code=identity.currency.code if identity.currency else None,
        year=identity.year,
        type_years=note_type.years if note_type else None,
        series=_describe_series(identity),
        pick_number=identity.pick_number,
        signatures=get_shared_value(variety.signatures for variety in identity.varieties) or (),
        printer=note_type.printer if note_type else None,
        material=note_type.material if note_type else None,
        size_mm=note_type.size_mm if note_type else None,
        front_subject=note_type.front.subject if note_type else None,
        back_subject=note_type.back.subject if note_type else None,
        security_features=note_type.features if note_type else (),
        tender=note_type.tender if note_type else None,
        serial=serial,
        formatted_serial=format_serial(serial, evidence.serial_format) if serial else None,
        serial_letters=explain_serial_letters(serial, evidence.serial_format),
        fancy_serials=fancy_serials,
        traits=traits,
        is_specimen=is_specimen,
        sides_agree=evidence.sides_agree,
        category=_choose_category(identity, traits, is_replica),
        grade=grade,
        rarity=get_shared_value(variety.rarity for variety in common_varieties),
        value=_add_authenticity_caveat(value, authenticity.verdict),
        authenticity=authenticity,
        history=note_type.history if note_type else issuer.history if issuer else None,
    )
    if is_replica and note_type and not note_type.is_replica:
        return _remove_facts_of_original(report)
    return replace(report, tender=None, rarity=None, value=None) if is_specimen else report


def _collect_evidence(
    identity: Identity, findings: Findings | None, corrections: Corrections
) -> Evidence:
    read_serial = findings.serial if findings else None
    is_serial_confirmed = read_serial is not None and identity.serial == read_serial
    is_serial_corrected = corrections.serial is not None and not is_serial_confirmed
    return Evidence(
        identity=identity,
        sides=findings.sides if findings else (),
        sides_agree=findings.sides_agree if findings else None,
        serial_copies=findings.serial_copies if findings and not is_serial_corrected else (),
        is_serial_corrected=is_serial_corrected,
    )


def _describe_series(identity: Identity) -> str | None:
    """A variety such as "2017A" names the series alone; one such as "Red seal" qualifies it."""
    if not identity.note_type:
        return None
    variety_name = get_shared_value(variety.name for variety in identity.varieties)
    if variety_name and SERIES_YEAR_PATTERN.match(variety_name):
        return variety_name
    series_name = identity.note_type.series.name
    return f"{series_name} · {variety_name}" if variety_name else series_name


def _choose_category(identity: Identity, traits: Traits, is_replica: bool) -> Category:
    note_type, issuer = identity.note_type, identity.issuer
    years = note_type.years if note_type else issuer.years if issuer else None
    latest_year = identity.year or (years[1] if years else None)
    is_old = latest_year is not None and latest_year < FIRST_MODERN_YEAR
    conditions = {
        Category.REPLICA: is_replica,
        Category.ERROR_STAR: traits.star or traits.error,
        Category.MILITARY: note_type.is_military if note_type else issuer and issuer.military,
        Category.COMMEMORATIVE: note_type and note_type.is_commemorative,
        Category.VINTAGE: is_old or (issuer and issuer.defunct),
        Category.US: identity.country_code == "US",
    }
    return next((category for category, applies in conditions.items() if applies), Category.WORLD)


def _add_authenticity_caveat(value: Value | None, verdict: Verdict) -> Value | None:
    if value and verdict is Verdict.SUSPICIOUS:
        return replace(value, explanation=f"{value.explanation} This holds only if it is real.")
    return value


def _remove_facts_of_original(report: Report) -> Report:
    """A replica shares the design of the note that it imitates, and nothing else."""
    return replace(
        report,
        pick_number=None,
        signatures=(),
        printer=None,
        material=None,
        size_mm=None,
        security_features=(),
        tender=None,
        serial_letters=(),
        rarity=None,
        value=None,
    )
