"""Downloads and reads the MobileNetV2 weights that Google publishes as TFLite files (Apache-2.0)."""

import hashlib
import os
import subprocess
import tarfile
from pathlib import Path
from urllib.request import urlretrieve

import numpy as np
import tflite
import torch

OBJECTRON_SPECIFIER = "@mediapipe/objectron@0.4.1675468480"
OBJECTRON_ASSETS_MEMBER = "package/objectron_solution_packed_assets.data"
# The label map precedes the flatbuffer in OBJECTRON_ASSETS_MEMBER.
OBJECTRON_FLATBUFFER_OFFSET = 184
CORAL_URL = "https://github.com/google-coral/test_data/raw/104342d2d3480b3e66203073dac24f4e2dbb4c41"

# (file name, SHA-256), by the data set that the weights were trained on.
WEIGHTS_FILES = {
    "open_images": (
        "mediapipe-objectron-0.4.1675468480.tgz",
        "fc3e37b326b05e8f596099c90b3e0931b05a56cd3160b9ac450b621794bac94c",
    ),
    "inaturalist": (
        "mobilenet_v2_1.0_224_inat_insect_quant.tflite",
        "0ebaeb474dccf56b8b818b014f0d6a8e22b35a45b491a659f0b5405c9c838282",
    ),
    "imagenet": (
        "tf2_mobilenet_v2_1.0_224_ptq.tflite",
        "5d3137241276e79c86d14a74fe43581398ae0e815191d3dba45495b810840e8c",
    ),
}

NUMPY_TYPES = {
    tflite.TensorType.FLOAT16: np.float16,
    tflite.TensorType.INT8: np.int8,
    tflite.TensorType.UINT8: np.uint8,
    tflite.TensorType.INT32: np.int32,
}
# From TFLite's order of a weight's axes to PyTorch's.
AXIS_ORDERS = {
    tflite.BuiltinOperator.CONV_2D: (0, 3, 1, 2),
    tflite.BuiltinOperator.DEPTHWISE_CONV_2D: (3, 0, 1, 2),
}


def get_cache_directory():
    default_directory = Path.home() / ".cache" / "tailspan-training"
    return Path(os.environ.get("TAILSPAN_TRAINING_CACHE", default_directory))


def download_weights(weights_name, file_path):
    print(f"Downloading {file_path.name} to {file_path.parent}")
    file_path.parent.mkdir(parents=True, exist_ok=True)
    if weights_name == "open_images":
        command = ["npm", "pack", "--silent", OBJECTRON_SPECIFIER]
        subprocess.run(command, cwd=file_path.parent, check=True)
    else:
        urlretrieve(f"{CORAL_URL}/{file_path.name}", file_path)


def read_flatbuffer(weights_name):
    file_name, expected_sha256 = WEIGHTS_FILES[weights_name]
    file_path = get_cache_directory() / file_name
    if not file_path.exists():
        download_weights(weights_name, file_path)
    actual_sha256 = hashlib.sha256(file_path.read_bytes()).hexdigest()
    if actual_sha256 != expected_sha256:
        raise ValueError(f"{file_path} has SHA-256 {actual_sha256}, expected {expected_sha256}")
    if weights_name != "open_images":
        return file_path.read_bytes()
    with tarfile.open(file_path) as archive:
        return archive.extractfile(OBJECTRON_ASSETS_MEMBER).read()[OBJECTRON_FLATBUFFER_OFFSET:]


def read_constant(model, tensor_index):
    """Returns a constant tensor's dequantized values."""
    tensor = model.Subgraphs(0).Tensors(tensor_index)
    stored_values = model.Buffers(tensor.Buffer()).DataAsNumpy().view(NUMPY_TYPES[tensor.Type()])
    values = stored_values.astype(float).reshape(tensor.ShapeAsNumpy())
    if tensor.Type() != tflite.TensorType.FLOAT16:
        quantization = tensor.Quantization()
        channels_last = np.moveaxis(values, quantization.QuantizedDimension(), -1)
        channels_last -= quantization.ZeroPointAsNumpy()
        channels_last *= quantization.ScaleAsNumpy()
    return torch.from_numpy(values).float()


def read_convolution_parameters(weights_name):
    """Yields (weight, bias) in PyTorch's layout for each convolution outside a detection head."""
    model = tflite.Model.GetRootAs(read_flatbuffer(weights_name), 0)
    graph = model.Subgraphs(0)
    # A float16 constant reaches its convolution through a DEQUANTIZE operator.
    constant_indexes = list(range(graph.TensorsLength()))
    for operator in map(graph.Operators, range(graph.OperatorsLength())):
        opcode = model.OperatorCodes(operator.OpcodeIndex()).BuiltinCode()
        output_name = graph.Tensors(operator.Outputs(0)).Name().decode()
        if opcode == tflite.BuiltinOperator.DEQUANTIZE:
            constant_indexes[operator.Outputs(0)] = operator.Inputs(0)
        elif opcode in AXIS_ORDERS and not output_name.startswith("BoxPredictor"):
            weight = read_constant(model, constant_indexes[operator.Inputs(1)])
            bias = read_constant(model, constant_indexes[operator.Inputs(2)])
            yield weight.permute(AXIS_ORDERS[opcode]), bias
