"""Varies a crop, so that the network learns the fish and not its source's light or background."""

import cv2
import numpy as np

from species.crops import CROP_CENTER, INPUT_SIZE, warp_image

WHITE_THRESHOLD = 238


def get_size(image):
    return image.shape[1::-1]


def vary_pose(crop, size, random):
    center = CROP_CENTER + random.normal(0, (6, 5))
    zoom = random.uniform(0.92, 1.1) * size[0] / INPUT_SIZE[0]
    image = warp_image(crop, center, random.normal(0, 3), zoom, size)
    x, y = np.meshgrid(*(np.linspace(-1, 1, side, dtype=np.float32) for side in size))
    foreshortening, bend, depth_change = random.normal(0, (0.07, 0.1, 0.09)).tolist()
    source_x = x + foreshortening * (1 - x**2) + float(random.normal(0, 0.03)) * y
    source_y = y * (1 + depth_change - 2 * foreshortening * x) + bend * (0.5 - x**2)
    map_x, map_y = (source_x + 1) * (size[0] - 1) / 2, (source_y + 1) * (size[1] - 1) / 2
    image = cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    return cv2.flip(image, 0) if random.random() < 0.5 else image


def replace_white_background(image, other_image, random):
    """Puts an illustration's fish on the scenery along the top edge of `other_image`."""
    white_mask = cv2.inRange(image, (WHITE_THRESHOLD,) * 3, (255,) * 3)
    if white_mask.mean() < 0.2 * 255:
        return image
    scenery = cv2.resize(other_image[: random.integers(30, 70)], get_size(image))
    return cv2.copyTo(scenery, cv2.dilate(white_mask, np.ones((3, 3))), image.copy())


def add_occlusion(image, other_image, random):
    """Covers a patch the size of a hand."""
    mask, size = np.zeros(image.shape[:2], np.uint8), get_size(image)
    center = random.integers(0, size).tolist()
    radii = random.integers(size[0] // 35, size[0] // 9, 2).tolist()
    cv2.ellipse(mask, center, radii, random.uniform(0, 180), 0, 360, 255, cv2.FILLED)
    return cv2.copyTo(cv2.resize(other_image[-60:], size), mask, image.copy())


def vary_sharpness(image, random):
    scale = random.uniform(0.45, 1)
    reduced = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    return cv2.resize(reduced, get_size(image))


def vary_lighting(image, random):
    saturation = random.uniform(0.65, 1.35)
    color_matrix = np.eye(3) * saturation + (1 - saturation) / 3
    color_matrix *= random.lognormal(0, 0.05, (3, 1)) * random.uniform(0.7, 1.2)
    shading = cv2.resize(random.lognormal(0, 0.16, (3, 5)).astype(np.float32), get_size(image))
    values = cv2.transform(image.astype(np.float32), color_matrix) * shading[..., None]
    tone_curve = 255 * np.linspace(0, 1, 256) ** random.lognormal(0, 0.22)
    return cv2.LUT(values.clip(0, 255).astype(np.uint8), tone_curve.astype(np.uint8))


def augment_crop(crop, other_crop, size, random):
    """Returns a random network input made from `crop`, and its fish mask."""
    posed_crop = vary_pose(crop, size, random)
    image, other_image = cv2.cvtColor(posed_crop, cv2.COLOR_RGBA2RGB), other_crop[..., :3]
    if random.random() < 0.8:
        image = replace_white_background(image, other_image, random)
    for _ in range(random.integers(0, 3)):
        image = add_occlusion(image, other_image, random)
    if random.random() < 0.25:
        image = vary_sharpness(image, random)
    return vary_lighting(image, random), posed_crop[..., 3]
