"""RapidOCR's recognizer, with its backbone's features as a second output."""

import cv2
import onnx

from rosette.analysis.images import Floats, Pixels
from rosette.analysis.reading.runtime import (
    convert_to_tensor,
    create_session,
    load_bundled_model,
)

LINE_HEIGHT = 48
FRAME_WIDTH = 8
MIN_LINE_WIDTH = 32
MAX_LINE_WIDTH = 1280


def prepare_line(crop: Pixels) -> Floats:
    """Scale a line of text to the recognizer's height and a whole number of frames."""
    height, width = crop.shape[:2]
    line_width = round(width * LINE_HEIGHT / height / FRAME_WIDTH) * FRAME_WIDTH
    line_width = min(max(line_width, MIN_LINE_WIDTH), MAX_LINE_WIDTH)
    interpolation = cv2.INTER_AREA if height > LINE_HEIGHT else cv2.INTER_CUBIC
    line: Pixels = cv2.resize(crop, (line_width, LINE_HEIGHT), interpolation=interpolation)
    return convert_to_tensor(line)


class Recognizer:
    """`symbols[0]` is the CTC blank."""

    def __init__(self, thread_count: int = 1) -> None:
        model = load_bundled_model("PP-OCRv6_rec_small.onnx")
        metadata = {entry.key: entry.value for entry in model.metadata_props}
        self.symbols = ["", *metadata["character"].splitlines(), " "]
        pooling = [node for node in model.graph.node if node.op_type == "AveragePool"][-1]
        model.graph.output.append(onnx.ValueInfoProto(name=pooling.output[0]))
        self._session = create_session(model, thread_count)

    def run_line(self, crop: Pixels) -> tuple[Floats, Floats]:
        """Return the probabilities [frames, symbols] and the features [1, 384, 1, frames]."""
        probabilities, features = self._session.run(None, {"x": prepare_line(crop)})
        return probabilities[0], features
