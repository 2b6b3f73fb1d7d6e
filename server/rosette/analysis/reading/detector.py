"""RapidOCR's text detector."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from rosette.analysis.images import Pixels, Points
from rosette.analysis.reading.quantization import quantize_model
from rosette.analysis.reading.runtime import (
    convert_to_tensor,
    create_session,
    load_bundled_model,
)

STRIDE = 32
MIN_CORE_SIZE = 2
UNCLIP_RATIO = 1.6


@dataclass(frozen=True)
class Detection:
    """The image is scaled to `pixel_count` pixels.

    A pixel is text above the probability `threshold`, and a line above twice that on average.
    """

    pixel_count: int
    threshold: float


class TextDetector:
    def __init__(self, thread_count: int = 1) -> None:
        model = load_bundled_model("PP-OCRv6_det_small.onnx")
        self._session = create_session(quantize_model(model), thread_count)

    def detect_lines(self, pixels: Pixels, detection: Detection) -> list[Points]:
        """Return the four corners of each line."""
        height, width = pixels.shape[:2]
        scale = math.sqrt(detection.pixel_count / (width * height))
        size = [max(1, round(edge * scale / STRIDE)) * STRIDE for edge in (width, height)]
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        scaled: Pixels = cv2.resize(pixels, size, interpolation=interpolation)
        heat_map = self._session.run(None, {"x": convert_to_tensor(scaled)})[0][0, 0]

        mask = (heat_map > detection.threshold).astype(np.uint8)
        contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
        to_pixels = np.array([width / size[0], height / size[1]], dtype=np.float32)
        lines: list[Points] = []
        for contour in contours:
            x, y, w, h = cv2.boundingRect(contour)
            score = cv2.mean(heat_map[y : y + h, x : x + w], mask[y : y + h, x : x + w])[0]
            center, (core_width, core_height), angle = cv2.minAreaRect(contour)
            if score < 2 * detection.threshold or min(core_width, core_height) < MIN_CORE_SIZE:
                continue
            # The model marks a shrunken core of each line; this margin restores the whole line.
            core_width, core_height = core_width + 1, core_height + 1
            margin = UNCLIP_RATIO * core_width * core_height / (core_width + core_height)
            corners = cv2.boxPoints((center, (core_width + margin, core_height + margin), angle))
            lines.append(((corners + 0.5) * to_pixels).astype(np.float32))
        return lines
