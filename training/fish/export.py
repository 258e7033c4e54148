"""Exports a checkpoint for the server: python -m fish.export CHECKPOINT ONNX_FILE."""

import argparse
from pathlib import Path

import torch
from torch import nn

from fish.network import load_network

OUTPUT_NAMES = ["mask", "snout", "tail", "position"]


class MirrorAveragedNetwork(nn.Module):
    """Maps one HWC image to the mean of the maps for it and for its upside-down mirror image."""

    def __init__(self, network):
        super().__init__()
        self.network = network

    def forward(self, image):
        channels = image.permute(2, 0, 1)
        maps = self.network(torch.stack([channels, channels.flip(1)])).sigmoid()
        mean_maps = (maps[0] + maps[1].flip(1)) / 2
        return tuple(mean_maps[index] for index in range(len(OUTPUT_NAMES)))


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("onnx_file", type=Path)
    arguments = parser.parse_args()

    dynamic_axes = {name: {0: "map_height", 1: "map_width"} for name in OUTPUT_NAMES}
    torch.onnx.export(
        MirrorAveragedNetwork(load_network(arguments.checkpoint)).eval(),
        (torch.zeros(193, 321, 3),),
        arguments.onnx_file,
        input_names=["image"],
        output_names=OUTPUT_NAMES,
        dynamic_axes={"image": {0: "height", 1: "width"}, **dynamic_axes},
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main()
