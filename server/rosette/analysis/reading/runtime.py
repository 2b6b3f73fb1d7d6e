"""ONNX Runtime sessions for the models inside the RapidOCR package."""

from importlib.metadata import distribution
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from rosette.analysis.images import Pixels

Floats = NDArray[np.float32]


def get_bundled_model_path(file_name: str) -> Path:
    return Path(str(distribution("rapidocr").locate_file(f"rapidocr/models/{file_name}")))


def create_session(model: Path | bytes, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    options.log_severity_level = 3
    # Nearly every input has a new shape, so cached allocation patterns would only accumulate.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(model, options, providers=["CPUExecutionProvider"])


def convert_to_tensor(pixels: Pixels) -> Floats:
    """Return a batch of one, channels first, in BGR order and scaled to -1..1."""
    channels = pixels.transpose(2, 0, 1)[np.newaxis, ::-1]
    tensor = np.ascontiguousarray(channels, dtype=np.float32)
    tensor /= 127.5
    tensor -= 1
    return tensor
