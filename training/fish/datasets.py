"""Reads the training data directory, whose layout training/README.md describes."""

import csv
import pickle
from pathlib import Path

import cv2

LABELS_DIRECTORY = Path(__file__).parent / "labels"
BACKGROUND_SIDE = 400


def read_rows(csv_path):
    with open(csv_path, newline="") as csv_file:
        return list(csv.DictReader(csv_file))


def read_image(image_path, maximum_side=None):
    """Returns the upright RGB image, reduced to `maximum_side` if it is larger."""
    image = cv2.imread(str(image_path), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise ValueError(f"{image_path} is not a readable image")
    if maximum_side is None or max(image.shape) <= maximum_side:
        return image
    scale = maximum_side / max(image.shape)
    return cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)


def list_negative_paths(data_directory):
    return sorted((data_directory / "negatives").rglob("*.jpg"))


def load_backgrounds(data_directory):
    """Returns photos without fish, with the few ground textures repeated to a third of them."""
    texture_paths = sorted((data_directory / "photos" / "backgrounds").glob("*.jpg"))
    negatives = [read_image(path, BACKGROUND_SIDE) for path in list_negative_paths(data_directory)]
    textures = [read_image(path, BACKGROUND_SIDE) for path in texture_paths]
    return negatives + textures * (len(negatives) // (2 * len(textures)))


def get_annotations_path(data_directory, set_name):
    return data_directory / "annotations" / f"{set_name}.pickle"


def save_annotations(data_directory, set_name, annotations_by_file):
    annotations_path = get_annotations_path(data_directory, set_name)
    annotations_path.parent.mkdir(exist_ok=True)
    annotations_path.write_bytes(pickle.dumps(annotations_by_file))
    print(f"Wrote {len(annotations_by_file)} annotations to {annotations_path}")


def load_annotations(data_directory, set_name):
    """Returns the set's annotations by file name, or none if the set has not been built yet."""
    annotations_path = get_annotations_path(data_directory, set_name)
    return pickle.loads(annotations_path.read_bytes()) if annotations_path.exists() else {}
