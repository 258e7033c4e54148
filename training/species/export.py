"""Exports checkpoints as one model: python -m species.export DATA_DIRECTORY CHECKPOINT..."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.nn import functional

from onnx_export import export_onnx
from species import head
from species.calibration import fit_calibration
from species.crops import INPUT_SIZE, render_input
from species.dataset import load_split
from species.network import load_network
from species.ridge import fit_ridge


class Ensemble(nn.Module):
    """Maps one HWC image to the features of all the networks."""

    def __init__(self, checkpoint_paths):
        super().__init__()
        self.networks = nn.ModuleList(map(load_network, checkpoint_paths))

    def forward(self, image):
        # A crop does not say which side is the back, so it is read both ways up.
        images = torch.stack([image, image.flip(0)])
        return torch.cat([network(images)[0].mean(0) for network in self.networks])


class RidgeEmbedding(nn.Module):
    """Maps features to a unit vector with one axis for each species that it was fitted on."""

    def __init__(self, features, class_indexes):
        super().__init__()
        mean, projection = fit_ridge(features, class_indexes)
        self.register_buffer("mean", mean)
        self.register_buffer("projection", projection)

    def forward(self, features):
        return functional.normalize((features - self.mean) @ self.projection, dim=-1)


def extract_features(ensemble, data_directory, split_name):
    """Returns a row of features and a genus_species label for each crop of the split."""
    crops, labels = load_split(data_directory, split_name)
    return torch.stack([ensemble(torch.from_numpy(render_input(crop))) for crop in crops]), labels


def get_class_indexes(labels, class_labels):
    """A label that is not in `class_labels` gets the index after the last class."""
    index_by_label = {label: index for index, label in enumerate(class_labels)}
    return torch.tensor([index_by_label.get(label, len(class_labels)) for label in labels])


def export_model(ensemble, data_directory):
    train_features, train_labels = extract_features(ensemble, data_directory, "train")
    held_out_features, held_out_labels = extract_features(ensemble, data_directory, "calibration")
    class_labels = sorted(set(train_labels))
    train_indexes = get_class_indexes(train_labels, class_labels)
    held_out_indexes = get_class_indexes(held_out_labels, class_labels)

    similarities = RidgeEmbedding(train_features, train_indexes)(held_out_features)
    calibration = fit_calibration(similarities.numpy(), held_out_indexes.numpy())

    # Having set the confidence, the calibration photos join the final fit.
    is_known = held_out_indexes < len(class_labels)
    embedding = RidgeEmbedding(
        torch.cat([train_features, held_out_features[is_known]]),
        torch.cat([train_indexes, held_out_indexes[is_known]]),
    )
    example_image = torch.zeros(INPUT_SIZE[1], INPUT_SIZE[0], 3)
    export_onnx(nn.Sequential(ensemble, embedding), example_image, head.NETWORK_PATH, ["embedding"])
    prototypes = [
        head.build_prototype(head.find_species(label), axis)
        for label, axis in zip(class_labels, np.eye(len(class_labels)))
    ]
    head.write_head({**calibration, "prototypes": prototypes})


@torch.no_grad()
def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    arguments = parser.parse_args()
    torch.set_flush_denormal(True)
    ensemble = Ensemble(arguments.checkpoints).to(memory_format=torch.channels_last)
    export_model(ensemble, arguments.data_directory)


if __name__ == "__main__":
    main()
