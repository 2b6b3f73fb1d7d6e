"""RapidOCR's recognizer, with its backbone's features as a second output."""

from dataclasses import dataclass

import cv2
import onnx

from rosette.analysis.images import Floats, Pixels
from rosette.analysis.reading.quantization import quantize_model
from rosette.analysis.reading.runtime import (
    convert_to_tensor,
    create_session,
    load_bundled_model,
)

FRAME_WIDTH = 8
FEATURE_ROW_HEIGHT = 16
MIN_LINE_WIDTH = 32
MAX_LINE_WIDTH = 1280


@dataclass(frozen=True)
class Quality:
    """A square of the photo becomes `square_width` x `line_height` pixels of input."""

    line_height: int
    square_width: int
    is_quantized: bool


FULL_QUALITY = Quality(line_height=48, square_width=48, is_quantized=False)
DRAFT_QUALITY = Quality(line_height=32, square_width=42, is_quantized=True)


class Recognizer:
    """`symbols[0]` is the CTC blank."""

    def __init__(self, thread_count: int = 1, quality: Quality = FULL_QUALITY) -> None:
        self._quality = quality
        model = load_bundled_model("PP-OCRv6_rec_small.onnx")
        metadata = {entry.key: entry.value for entry in model.metadata_props}
        self.symbols = ["", *metadata["character"].splitlines(), " "]
        pooling = [node for node in model.graph.node if node.op_type == "AveragePool"][-1]
        model.graph.output.append(onnx.ValueInfoProto(name=pooling.output[0]))
        _set_line_height(model, pooling, quality.line_height)
        self._session = create_session(
            quantize_model(model) if quality.is_quantized else model, thread_count
        )

    def run_line(self, crop: Pixels) -> tuple[Floats, Floats]:
        """Return the probabilities [frames, symbols] and the features [1, 384, 1, frames]."""
        probabilities, features = self._session.run(None, {"x": self._prepare_line(crop)})
        return probabilities[0], features

    def _prepare_line(self, crop: Pixels) -> Floats:
        """Scale a line of text to the line height and a whole number of frames."""
        height, width = crop.shape[:2]
        frame_count = round(width * self._quality.square_width / height / FRAME_WIDTH)
        line_width = min(max(frame_count * FRAME_WIDTH, MIN_LINE_WIDTH), MAX_LINE_WIDTH)
        line_height = self._quality.line_height
        interpolation = cv2.INTER_AREA if height > line_height else cv2.INTER_CUBIC
        line: Pixels = cv2.resize(crop, (line_width, line_height), interpolation=interpolation)
        return convert_to_tensor(line)


def _set_line_height(model: onnx.ModelProto, pooling: onnx.NodeProto, line_height: int) -> None:
    """The backbone takes any height; only `pooling`, which averages its rows, depends on it."""
    for attribute in pooling.attribute:
        if attribute.name in ("kernel_shape", "strides"):
            attribute.ints[0] = line_height // FEATURE_ROW_HEIGHT
    model.graph.input[0].type.tensor_type.shape.dim[2].dim_value = line_height
    del model.graph.value_info[:]
