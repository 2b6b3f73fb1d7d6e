"""Rewrites a network's largest products in 8-bit integers, with no calibration data.

ONNX Runtime's own quantizer turns a convolution into ConvInteger, which is slower than floats. A
1x1 convolution is a matrix product over channels, and those have a fast integer kernel.
"""

from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
import onnxruntime
from onnx import GraphProto, ModelProto, NodeProto, helper, numpy_helper

from rosette.analysis.images import Floats

CONTRIB_DOMAIN = "com.microsoft"
# With more than 7 bits, AVX2 saturates the sum of two products.
MAX_WEIGHT = 63
# With fewer channels, converting the input costs more than the integer product saves.
MIN_CHANNEL_COUNT = 96


def quantize_model(model: ModelProto) -> ModelProto:
    """Quantize each block of 1x1 convolution, GELU and 1x1 convolution."""
    model = _fuse_operators(model)
    graph = model.graph
    weights = {item.name: numpy_helper.to_array(item) for item in graph.initializer}
    producers = {name: node for node in graph.node for name in node.output}
    consumers = {name: node for node in graph.node for name in node.input}
    replacements: dict[str, list[NodeProto]] = {}
    for activation in (node for node in graph.node if node.op_type == "Gelu"):
        expansion, projection = producers[activation.input[0]], consumers[activation.output[0]]
        if weights[expansion.input[1]].shape[1] >= MIN_CHANNEL_COUNT:
            source, target = f"{expansion.name}.input", f"{projection.name}.output"
            replacements[expansion.name] = [
                helper.make_node("Transpose", expansion.input[:1], [source], perm=[0, 2, 3, 1]),
                _create_product(graph, weights, expansion, source, expansion.output[0]),
            ]
            replacements[projection.name] = [
                _create_product(graph, weights, projection, projection.input[0], target),
                helper.make_node("Transpose", [target], projection.output, perm=[0, 3, 1, 2]),
            ]
    nodes = [new for node in graph.node for new in replacements.get(node.name, [node])]
    del graph.node[:], graph.value_info[:]
    graph.node.extend(nodes)
    return model


def _fuse_operators(model: ModelProto) -> ModelProto:
    """Return the model with each bias inside its convolution and each GELU as one node."""
    options = onnxruntime.SessionOptions()
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_EXTENDED
    options.log_severity_level = 3
    with TemporaryDirectory() as directory:
        options.optimized_model_filepath = str(Path(directory) / "fused.onnx")
        onnxruntime.InferenceSession(
            model.SerializeToString(), options, providers=["CPUExecutionProvider"]
        )
        return onnx.load(options.optimized_model_filepath)


def _create_product(
    graph: GraphProto, weights: dict[str, Floats], convolution: NodeProto, source: str, target: str
) -> NodeProto:
    """Return the channels-last integer form of `convolution`, and add its weights to `graph`."""
    _, kernel_name, bias_name = convolution.input
    matrix = weights[kernel_name][:, :, 0, 0].T
    scales = np.maximum(np.abs(matrix).max(axis=0), 1e-12) / MAX_WEIGHT
    arrays = {
        f"{kernel_name}.integers": np.round(matrix / scales).astype(np.int8),
        f"{kernel_name}.scales": scales,
    }
    graph.initializer.extend(numpy_helper.from_array(array, name) for name, array in arrays.items())
    inputs = [source, *arrays, "", bias_name]
    return helper.make_node("DynamicQuantizeMatMul", inputs, [target], domain=CONTRIB_DOMAIN)
