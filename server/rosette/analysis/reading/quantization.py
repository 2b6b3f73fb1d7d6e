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
    """Quantize the blocks of two 1x1 convolutions around a GELU, and a recognizer's classifier."""
    model = _fuse_operators(model)
    rewriter = _GraphRewriter(model.graph)
    for node in model.graph.node:
        if node.op_type == "Gelu":
            rewriter.replace_block(node)
    if model.graph.node[-1].op_type == "Softmax":
        rewriter.replace_classifier(model.graph.node[-1])
    nodes = [new for node in model.graph.node for new in rewriter.get_replacement(node)]
    del model.graph.node[:], model.graph.value_info[:]
    model.graph.node.extend(nodes)
    return model


class _GraphRewriter:
    """Collects the replacements of a graph's nodes, and adds their weights to it."""

    def __init__(self, graph: GraphProto) -> None:
        self._graph = graph
        self._weights = {item.name: numpy_helper.to_array(item) for item in graph.initializer}
        self._producers = {name: node for node in graph.node for name in node.output}
        self._consumers = {name: node for node in graph.node for name in node.input}
        self._replacements: dict[str, list[NodeProto]] = {}

    def get_replacement(self, node: NodeProto) -> list[NodeProto]:
        return self._replacements.get(node.name, [node])

    def replace_block(self, activation: NodeProto) -> None:
        """Run the convolutions on both sides of `activation` with the channels last."""
        expansion = self._producers[activation.input[0]]
        projection = self._consumers[activation.output[0]]
        if self._weights[expansion.input[1]].shape[1] < MIN_CHANNEL_COUNT:
            return
        source, target = f"{expansion.name}.input", f"{projection.name}.output"
        self._replacements[expansion.name] = [
            helper.make_node("Transpose", expansion.input[:1], [source], perm=[0, 2, 3, 1]),
            self._convert_convolution(expansion, source, expansion.output[0]),
        ]
        self._replacements[projection.name] = [
            self._convert_convolution(projection, projection.input[0], target),
            helper.make_node("Transpose", [target], projection.output, perm=[0, 3, 1, 2]),
        ]

    def replace_classifier(self, softmax: NodeProto) -> None:
        """Merge the product and the bias before `softmax`. The product takes channels first."""
        addition = self._producers[softmax.input[0]]
        product = self._producers[addition.input[0]]
        source, matrix = f"{product.name}.input", self._weights[product.input[1]]
        self._replacements[product.name] = [
            helper.make_node("Transpose", product.input[:1], [source], perm=[0, 2, 1])
        ]
        self._replacements[addition.name] = [
            self._create_product(source, matrix, addition.input[1], addition.output[0])
        ]

    def _convert_convolution(self, convolution: NodeProto, source: str, target: str) -> NodeProto:
        _, kernel_name, bias_name = convolution.input
        matrix = self._weights[kernel_name][:, :, 0, 0].T
        return self._create_product(source, matrix, bias_name, target)

    def _create_product(
        self, source: str, matrix: Floats, bias_name: str, target: str
    ) -> NodeProto:
        """Return a node for `source @ matrix + bias`, with one scale for each output channel."""
        scales = np.maximum(np.abs(matrix).max(axis=0), 1e-12) / MAX_WEIGHT
        arrays = {
            f"{target}.integers": np.round(matrix / scales).astype(np.int8),
            f"{target}.scales": scales,
        }
        self._graph.initializer.extend(
            numpy_helper.from_array(array, name) for name, array in arrays.items()
        )
        inputs = [source, *arrays, "", bias_name]
        return helper.make_node("DynamicQuantizeMatMul", inputs, [target], domain=CONTRIB_DOMAIN)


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
