"""ONNX Runtime sessions for the models inside the RapidOCR package."""

from importlib.metadata import distribution

import numpy as np
import onnx
import onnxruntime

from rosette.analysis.images import Floats, Pixels

MIN_WEIGHT = 1e-20


def load_bundled_model(file_name: str) -> onnx.ModelProto:
    """Load a model with its denormal weights set to zero.

    Denormals contribute nothing to the output, but x86 multiplies them in microcode: the
    detector's 250,000 take two thirds of its time.
    """
    path = distribution("rapidocr").locate_file(f"rapidocr/models/{file_name}")
    model = onnx.load(str(path))
    for initializer in model.graph.initializer:
        if initializer.data_type == onnx.TensorProto.FLOAT:
            weights = onnx.numpy_helper.to_array(initializer)
            flushed = np.where(np.abs(weights) < MIN_WEIGHT, np.float32(0), weights)
            initializer.CopyFrom(onnx.numpy_helper.from_array(flushed, initializer.name))
    return model


def create_session(model: onnx.ModelProto, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    options.log_severity_level = 3
    # Three sessions take turns, so an idle one that spins takes a core from the running one.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    # Nearly every input has a new shape, so cached allocation patterns would only accumulate.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(
        model.SerializeToString(), options, providers=["CPUExecutionProvider"]
    )


def convert_to_tensor(pixels: Pixels) -> Floats:
    """Return a batch of one, channels first, in BGR order and scaled to -1..1."""
    channels = pixels.transpose(2, 0, 1)[np.newaxis, ::-1]
    tensor = np.ascontiguousarray(channels, dtype=np.float32)
    tensor /= 127.5
    tensor -= 1
    return tensor
