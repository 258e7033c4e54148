"""Collects what a checkpoint mistakes for fish: python -m fish.mine_negatives DATA CHECKPOINT.

Each mistake becomes an annotation with an empty mask, so that training shows it aligned and
centered, as the detector's crop would.
"""

import argparse
from pathlib import Path

import cv2
import numpy as np
import torch

from fish import datasets
from fish.annotation import FishAnnotation, select_largest_component
from fish.network import MASK, OUTPUT_STRIDE, load_network
from fish.poses import VIEW_SIZES

INPUT_SIZE = VIEW_SIZES["frame"]
MINIMUM_PROBABILITY = 0.95
MINIMUM_REGION_AREA = 150


def find_false_fish(network, image):
    """Returns the two ends of the largest region that the network takes for a fish, or None."""
    resized = cv2.resize(image, INPUT_SIZE, interpolation=cv2.INTER_AREA)
    with torch.no_grad():
        logits = network(torch.from_numpy(resized)[None].permute(0, 3, 1, 2).float())
    region = select_largest_component(logits[0, MASK].sigmoid().numpy() > MINIMUM_PROBABILITY)
    if region.sum() < MINIMUM_REGION_AREA:
        return None
    points = np.argwhere(region)[:, ::-1] * OUTPUT_STRIDE / INPUT_SIZE * image.shape[1::-1]
    center = points.mean(axis=0)
    major_axis = np.linalg.eigh(np.cov(points.T)).eigenvectors[:, -1]
    projections = (points - center) @ major_axis
    return center + major_axis * projections.min(), center + major_axis * projections.max()


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    arguments = parser.parse_args()

    torch.set_flush_denormal(True)
    network = load_network(arguments.checkpoint).eval()
    annotations = {}
    for image_path in datasets.list_negative_paths(arguments.data_directory):
        image = datasets.read_image(image_path, datasets.BACKGROUND_SIDE)
        endpoints = find_false_fish(network, image)
        if endpoints is not None:
            empty_mask = np.zeros(image.shape[:2], np.uint8)
            annotations[str(image_path)] = FishAnnotation(image, empty_mask, empty_mask, *endpoints)
    datasets.save_annotations(arguments.data_directory, "false_positives", annotations)


if __name__ == "__main__":
    main()
