"""Names the reason why photos gave no match."""

import cv2
import numpy as np

from rosette.analysis.findings import FailureCode
from rosette.analysis.geometry import get_quad_size, shrink_image, warp_quad
from rosette.analysis.images import Photo
from rosette.analysis.matching.evidence import SideEvidence
from rosette.analysis.survey import Survey

MIN_PHOTO_EDGE = 64
MIN_NOTE_EDGE = 300
MIN_HIGHLIGHT_BRIGHTNESS = 40
MIN_SHARPNESS = 0.12
MIN_CONTRAST = 10


def is_too_small(photo: Photo) -> bool:
    return int(min(photo.pixels.shape[:2])) < MIN_PHOTO_EDGE


def classify_failure(survey: Survey, evidence: SideEvidence, *, has_issuer: bool) -> FailureCode:
    if np.percentile(shrink_image(survey.photo.pixels, 100), 98) < MIN_HIGHLIGHT_BRIGHTNESS:
        return FailureCode.UNREADABLE_PHOTO
    if not evidence.has_note_shape:
        return FailureCode.UNIDENTIFIED if has_issuer else FailureCode.NOT_BANKNOTE

    gray = cv2.cvtColor(warp_quad(survey.photo.pixels, survey.outline.corners), cv2.COLOR_RGB2GRAY)
    gray = shrink_image(gray, 640)
    if gray.std() < MIN_CONTRAST and not evidence.lines:
        return FailureCode.NOT_BANKNOTE
    sharpness = cv2.Laplacian(gray, cv2.CV_32F).std() / max(gray.std(), 1)
    if max(get_quad_size(survey.outline.corners)) < MIN_NOTE_EDGE or sharpness < MIN_SHARPNESS:
        return FailureCode.UNREADABLE_PHOTO
    has_number = bool(evidence.serial_lines) or max(evidence.numerals[""].values(), default=0) > 0.5
    return FailureCode.UNIDENTIFIED if has_issuer or has_number else FailureCode.NOT_BANKNOTE
