"""The flat result that `flask identify-images` prints and the benchmark scores."""

from collections.abc import Mapping
from typing import Any

import msgspec

from rosette.analysis.assessment import build_report
from rosette.analysis.findings import FailureCode, Findings
from rosette.analysis.report import Corrections
from rosette.catalog import Catalog

Summary = dict[str, Any]

_REPORT_KEYS = (
    "matchLevel", "countryCode", "currencyCode", "faceValue", "year", "typeYears", "series",
    "pickNumber", "printer", "material", "sizeMm", "securityFeatures", "serial", "traits",
    "category", "grade", "authenticityScore", "valueLowUsd", "valueHighUsd",
)  # fmt: skip


def summarize_failure(code: FailureCode) -> Summary:
    return {"status": "failed", "errorCode": code, **dict.fromkeys(_REPORT_KEYS)}


def summarize_findings(
    findings: Findings, catalog: Catalog, units_per_usd: Mapping[str, float]
) -> Summary:
    report = build_report(findings, Corrections(), catalog, units_per_usd)
    size, grade, value = report.size_mm, report.grade, report.value
    return {
        "status": "done",
        "errorCode": None,
        "matchLevel": report.match_level,
        "countryCode": report.country_code,
        "currencyCode": report.currency_code,
        "faceValue": report.face_value,
        "year": report.year,
        "typeYears": report.type_years,
        "series": report.series,
        "pickNumber": report.pick_number,
        "printer": report.printer.name if report.printer else None,
        "material": report.material.name if report.material else None,
        "sizeMm": {"w": size[0], "h": size[1]} if size else None,
        "securityFeatures": [feature.name for feature in report.security_features],
        "serial": report.serial,
        "traits": msgspec.to_builtins(report.traits),
        "category": report.category,
        "grade": "-".join(dict.fromkeys((grade.low, grade.high))) if grade else None,
        "authenticityScore": report.authenticity.score,
        "valueLowUsd": value.low_usd if value else None,
        "valueHighUsd": value.high_usd if value else None,
    }
