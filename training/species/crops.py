"""Cuts level crops of fish from photos, at the points that the server's fish detector finds."""

import json
import subprocess
from pathlib import Path

import cv2
import numpy as np

from fish.datasets import read_image

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png"}
# The network's input, which server/vision/species/speciesNetwork.ts renders too.
INPUT_SIZE = (353, 161)
FISH_LENGTH_PX = 340
# A stored crop is larger than the input, to leave room for augmentation.
CROP_SIZE = (417, 225)
CROP_CENTER = (np.array(CROP_SIZE) - 1) / 2
BORDER_COLOR = (128, 128, 128)


def list_photos(directory):
    return sorted(path for path in directory.rglob("*") if path.suffix.lower() in PHOTO_SUFFIXES)


def locate_fish(photo_paths):
    """Returns {"snout": [x, y], "tail": [x, y]} for each photo, or None where there is no fish."""
    command = ["npm", "run", "-s", "measure", "--", "--marker", "ball40"]
    command += [str(path.resolve()) for path in photo_paths]
    output = subprocess.check_output(command, cwd=PROJECT_DIRECTORY, text=True)
    return [json.loads(line)["fish"] for line in output.splitlines()]


def warp_image(image, center, angle_degrees, scale, output_size):
    """Rotates and scales `image` about `center`, which lands at the center of the output."""
    matrix = cv2.getRotationMatrix2D(tuple(map(float, center)), angle_degrees, scale)
    matrix[:, 2] += (np.array(output_size) - 1) / 2 - center
    return cv2.warpAffine(image, matrix, output_size, borderValue=BORDER_COLOR)


def cut_crop(image, fish):
    """Returns a CROP_SIZE image in which the fish is level, with its snout on the left."""
    snout, tail = np.array(fish["snout"], float), np.array(fish["tail"], float)
    scale = FISH_LENGTH_PX / np.linalg.norm(tail - snout)
    reduction = min(scale, 1)  # warpAffine aliases when it reduces.
    reduced = cv2.resize(image, None, fx=reduction, fy=reduction, interpolation=cv2.INTER_AREA)
    angle_degrees = np.degrees(np.arctan2(tail[1] - snout[1], tail[0] - snout[0]))
    center = (snout + tail) / 2 * reduction
    return warp_image(reduced, center, angle_degrees, scale / reduction, CROP_SIZE)


def cut_crops(photo_paths):
    """Yields (path, crop) for each photo that shows a fish."""
    for path, fish in zip(photo_paths, locate_fish(photo_paths), strict=True):
        if fish is not None:
            yield path, cut_crop(read_image(path), fish)


def render_input(crop):
    return warp_image(crop, CROP_CENTER, 0, 1, INPUT_SIZE)[..., :3].astype(np.float32)
