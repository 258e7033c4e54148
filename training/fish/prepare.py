"""Builds annotations from the files in labels/: python -m fish.prepare DATA_DIRECTORY."""

import argparse
from pathlib import Path

import cv2
import numpy as np
from scipy.interpolate import CubicSpline

from fish import datasets
from fish.annotation import (
    FishAnnotation,
    build_feathered_matte,
    derive_body_mask,
    select_largest_component,
    snap_endpoints,
)

# Indexes into an angler outline, whose twelve points run from the snout around the fish.
BODY_INDEXES = [8, 9, 10, 11, 0, 1, 2, 3, 4]
CAUDAL_FIN_INDEXES = [5, 6, 7]
SUPERSAMPLING = 4
# An outline is in the pixels of its photo after reduction to this size.
MAXIMUM_PHOTO_SIDE = 1000


def parse_points(text):
    return np.array(text.split(), float).reshape(-1, 2)


def rasterize_outline(outline, image_size):
    body_points = outline[BODY_INDEXES]
    knot_spacings = np.linalg.norm(np.diff(body_points, axis=0), axis=1) ** 0.5
    knots = np.concatenate([[0], np.cumsum(knot_spacings)])
    body_curve = CubicSpline(knots, body_points, bc_type="natural")(np.linspace(0, knots[-1], 100))
    polygon = (np.vstack([body_curve, outline[CAUDAL_FIN_INDEXES]]) + 0.5) * SUPERSAMPLING
    mask = np.zeros(np.multiply(image_size[::-1], SUPERSAMPLING), np.uint8)
    cv2.fillPoly(mask, [polygon.astype(np.int32)], 255)
    return cv2.resize(mask, image_size, interpolation=cv2.INTER_AREA)


def build_angler_annotation(data_directory, row):
    image = datasets.read_image(data_directory / row["file"], MAXIMUM_PHOTO_SIDE)
    outline = parse_points(row["outline"])
    mask = rasterize_outline(outline, image.shape[1::-1])
    snout = outline[0]
    first_tip, fin_middle, second_tip = outline[CAUDAL_FIN_INDEXES]
    # A forked fin ends between its tips, and a rounded one at its middle.
    tail = max((first_tip + second_tip) / 2, fin_middle, key=lambda end: cv2.norm(end - snout))
    matte = build_feathered_matte(mask, cv2.norm(tail - snout))
    is_upright = row["is_upright"] == "1"
    return FishAnnotation(image, mask, matte, snout, tail, is_upright, has_exact_mask=False)


def read_specimen_matte(image_path):
    """Reads the PNG mask beside a JPEG photo, or the alpha channel of any other image."""
    if image_path.suffix == ".jpg":
        matte = cv2.imread(str(image_path.with_suffix(".png")), cv2.IMREAD_GRAYSCALE)
    else:
        matte = cv2.imread(str(image_path), cv2.IMREAD_UNCHANGED)[..., 3]
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (7, 7))
    if image_path.name.startswith("catfish_0"):  # Gaps separate the head, body and fins.
        matte = cv2.morphologyEx(matte, cv2.MORPH_CLOSE, kernel)
    if image_path.name.startswith("ulucan"):  # The outline runs a few pixels outside the fish.
        matte = cv2.erode(matte, kernel)
    return select_largest_component(matte > 127).astype(np.uint8) * 255


def build_specimen_annotation(data_directory, row):
    image_path = data_directory / row["file"]
    matte = read_specimen_matte(image_path)
    snout, tail = snap_endpoints(matte, *parse_points(row["snout_and_tail"]))
    mask = derive_body_mask(matte, snout, tail, parse_points(row["body_edge_points"]))
    if cv2.norm(snap_endpoints(mask, snout, tail)[1] - tail) > 0.04 * cv2.norm(tail - snout):
        raise ValueError(f"The body mask of {image_path} does not reach its tail at {tail}")
    image = datasets.read_image(image_path)
    has_exact_mask = not image_path.name.startswith("ulucan")
    return FishAnnotation(image, mask, matte, snout, tail, row["is_upright"] == "1", has_exact_mask)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory
    builders = {
        "anglers": build_angler_annotation,
        "specimens": build_specimen_annotation,
        "cutouts": build_specimen_annotation,
    }
    for set_name, build_annotation in builders.items():
        rows = datasets.read_rows(datasets.LABELS_DIRECTORY / f"{set_name}.csv")
        annotations = {row["file"]: build_annotation(data_directory, row) for row in rows}
        datasets.save_annotations(data_directory, set_name, annotations)


if __name__ == "__main__":
    main()
