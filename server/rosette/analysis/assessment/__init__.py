"""Turns findings and the owner's corrections into a report.

Only the `measuring` subpackage imports OpenCV, so the API can build reports without it.
"""

from rosette.analysis.assessment.builder import build_report

__all__ = ["build_report"]
