"""Exports a checkpoint for the server: python -m species.export DATA_DIRECTORY CHECKPOINT."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.nn import functional

from species import head
from species.calibration import fit_calibration
from species.crops import INPUT_SIZE, render_input
from species.dataset import load_split
from species.network import load_network

RIDGE_PENALTY = 0.3
# Offsets the regression's bias towards species with many photos.
CLASS_SIZE_EXPONENT = 0.15
# Keeps channels that hardly vary from being amplified by standardization.
DEVIATION_OFFSET = 0.015


def extract_mirrored_features(network, image):
    """Averages an HWC image both ways up, because a crop does not say which side is the back."""
    return network.extract_features(torch.stack([image, image.flip(0)])).mean(0, keepdim=True)


class RidgeEmbedding(nn.Module):
    """The network with its projection refitted by ridge regression, which generalizes better."""

    def __init__(self, network, features, target_embeddings):
        super().__init__()
        self.network = network
        self.register_buffer("mean", features.mean(0))
        self.register_buffer("deviation", features.std(0) + DEVIATION_OFFSET)
        inputs = functional.normalize((features - self.mean) / self.deviation)
        gram_matrix = inputs @ inputs.T + RIDGE_PENALTY * torch.eye(len(inputs))
        dual_weights = torch.linalg.solve(gram_matrix, target_embeddings)
        self.register_buffer("projection", inputs.T @ dual_weights)

    def forward(self, image):
        features = (extract_mirrored_features(self.network, image) - self.mean) / self.deviation
        return functional.normalize(features @ self.projection)[0]


def build_target_embeddings(prototypes, class_indexes):
    class_scales = class_indexes.bincount() ** -CLASS_SIZE_EXPONENT
    return (prototypes * class_scales[:, None])[class_indexes]


def export_network(network, crops, target_embeddings):
    images = (torch.from_numpy(render_input(crop)).float() for crop in crops)
    features = torch.cat([extract_mirrored_features(network, image) for image in images])
    torch.onnx.export(
        RidgeEmbedding(network, features, target_embeddings).eval(),
        (torch.zeros(INPUT_SIZE[1], INPUT_SIZE[0], 3),),
        head.NETWORK_PATH,
        input_names=["image"],
        output_names=["embedding"],
        opset_version=17,
        dynamo=False,
    )


def export_head(class_labels, prototypes, calibration_crops, calibration_labels):
    similarities = head.embed_crops(calibration_crops) @ prototypes.T
    index_by_label = {label: index for index, label in enumerate(class_labels)}
    class_indexes = [index_by_label.get(label, len(class_labels)) for label in calibration_labels]
    calibration = fit_calibration(similarities, np.array(class_indexes))
    species_prototypes = [
        head.build_prototype(head.find_species(label), prototype)
        for label, prototype in zip(class_labels, prototypes)
    ]
    head.write_head({**calibration, "prototypes": species_prototypes})


@torch.no_grad()
def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    arguments = parser.parse_args()
    torch.set_flush_denormal(True)

    prototypes_by_label = torch.load(arguments.checkpoint)["prototypes"]
    class_labels = list(prototypes_by_label)
    prototypes = functional.normalize(torch.stack(list(prototypes_by_label.values())))
    network = load_network(arguments.checkpoint).to(memory_format=torch.channels_last)
    crops, labels = load_split(arguments.data_directory, "train")
    class_indexes = torch.tensor([class_labels.index(label) for label in labels])
    export_network(network, crops, build_target_embeddings(prototypes, class_indexes))
    calibration_split = load_split(arguments.data_directory, "calibration")
    export_head(class_labels, prototypes.numpy(), *calibration_split)


if __name__ == "__main__":
    main()
