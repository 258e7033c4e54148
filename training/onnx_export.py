"""Writes a network as ONNX, with its large tensors stored as float16 to halve the file."""

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper

MINIMUM_HALVED_TENSOR_SIZE = 1024


def halve_initializers(model):
    """Adds a cast back to float32 for each tensor, which the runtime applies once, on loading."""
    for initializer in model.graph.initializer:
        name, values = initializer.name, numpy_helper.to_array(initializer)
        if values.dtype == np.float32 and values.size >= MINIMUM_HALVED_TENSOR_SIZE:
            stored_name = f"{name}.float16"
            initializer.CopyFrom(numpy_helper.from_array(values.astype(np.float16), stored_name))
            cast = helper.make_node("Cast", [stored_name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)


def export_onnx(network, example_image, onnx_path, output_names, dynamic_axes=None):
    torch.onnx.export(
        network.eval(),
        (example_image,),
        onnx_path,
        input_names=["image"],
        output_names=output_names,
        dynamic_axes=dynamic_axes,
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load(onnx_path)
    halve_initializers(model)
    onnx.save(model, onnx_path)
