"""Reads and builds the crops of a data directory: python -m species.dataset DATA_DIRECTORY.

Photos are at photos/SPLIT/genus_species/, and their crops at the same paths under crops/. A crop is
a PNG whose alpha channel is the fish network's mask.
"""

import argparse
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from species.crops import CROP_SIZE, cut_crops, list_photos
from species.head import WEIGHTS_DIRECTORY

# Reduces the fish in a crop to the size at which the fish network is most accurate.
FISH_VIEW_SIZE = (289, 161)


def predict_mask(fish_session, crop):
    view = cv2.resize(crop, FISH_VIEW_SIZE, interpolation=cv2.INTER_AREA).astype(np.float32)
    [mask] = fish_session.run(["mask"], {"image": view})
    return (255 * cv2.resize(mask, CROP_SIZE)).astype(np.uint8)


def read_crop(crop_path):
    return cv2.cvtColor(cv2.imread(str(crop_path), cv2.IMREAD_UNCHANGED), cv2.COLOR_BGRA2RGBA)


def write_crop(crop_path, crop):
    crop_path.parent.mkdir(parents=True, exist_ok=True)
    cv2.imwrite(f"{crop_path}.png", cv2.cvtColor(crop, cv2.COLOR_RGBA2BGRA))


def load_split(data_directory, split_name):
    """Returns the split's crops and, for each, its genus_species label."""
    crop_paths = list_photos(data_directory / "crops" / split_name)
    return [read_crop(path) for path in crop_paths], [path.parent.name for path in crop_paths]


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory
    photo_directory = data_directory / "photos"
    fish_session = onnxruntime.InferenceSession(WEIGHTS_DIRECTORY / "fish-body.onnx")
    for species_directory in sorted(photo_directory.glob("*/*")):
        for photo_path, crop in cut_crops(list_photos(species_directory)):
            crop_path = data_directory / "crops" / photo_path.relative_to(photo_directory)
            write_crop(crop_path, np.dstack([crop, predict_mask(fish_session, crop)]))


if __name__ == "__main__":
    main()
