"""Exports a checkpoint for the server: python -m fish.export CHECKPOINT ONNX_FILE."""

import argparse
from pathlib import Path

import torch
from torch import nn

from fish.network import UPRIGHT, load_network
from onnx_export import export_onnx

OUTPUT_NAMES = ["mask", "snout", "tail", "position", "upright"]


class MirrorAveragedNetwork(nn.Module):
    """Maps one HWC image to the mean of the maps for it and for its upside-down mirror image."""

    def __init__(self, network):
        super().__init__()
        self.network = network

    def forward(self, image):
        channels = image.permute(2, 0, 1)
        outputs = self.network(torch.stack([channels, channels.flip(1)])).sigmoid()
        maps, mirrored_maps = outputs[0], outputs[1].flip(1)
        mean_maps = (maps + mirrored_maps) / 2
        upright_map = (maps[UPRIGHT] + 1 - mirrored_maps[UPRIGHT]) / 2
        return *(mean_maps[index] for index in range(UPRIGHT)), upright_map


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("onnx_file", type=Path)
    arguments = parser.parse_args()

    dynamic_axes = {name: {0: "map_height", 1: "map_width"} for name in OUTPUT_NAMES}
    export_onnx(
        MirrorAveragedNetwork(load_network(arguments.checkpoint)),
        torch.zeros(193, 321, 3),
        arguments.onnx_file,
        output_names=OUTPUT_NAMES,
        dynamic_axes={"image": {0: "height", 1: "width"}, **dynamic_axes},
    )


if __name__ == "__main__":
    main()
