"""Reads and builds the crops of a data directory: python -m species.dataset DATA_DIRECTORY.

Photos are at photos/SPLIT/genus_species/, and their crops at the same paths under crops/.
"""

import argparse
from pathlib import Path

import cv2

from fish.datasets import read_image
from species.crops import cut_crops, list_photos


def load_split(data_directory, split_name):
    """Returns the split's crops and, for each, its genus_species label."""
    crop_paths = list_photos(data_directory / "crops" / split_name)
    return [read_image(path) for path in crop_paths], [path.parent.name for path in crop_paths]


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory
    photo_directory = data_directory / "photos"
    for species_directory in sorted(photo_directory.glob("*/*")):
        for photo_path, crop in cut_crops(list_photos(species_directory)):
            crop_path = data_directory / "crops" / photo_path.relative_to(photo_directory)
            crop_path.parent.mkdir(parents=True, exist_ok=True)
            cv2.imwrite(str(crop_path), cv2.cvtColor(crop, cv2.COLOR_RGB2BGR))


if __name__ == "__main__":
    main()
