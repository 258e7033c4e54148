"""Random changes to a sample's pixels that leave its targets unchanged."""

import cv2
import numpy as np

from fish import drawing

# The detector fills the area outside a photo with the same gray.
BORDER_COLOR = (128, 128, 128)


def jitter_colors(rng, image, strength):
    saturation = np.exp(rng.normal(-0.05, 0.35 * strength))
    mixing = saturation * np.eye(3) + (1 - saturation) / 3
    hue_shift = rng.normal(0, 0.1 * strength, (3, 3))
    mixing += hue_shift - hue_shift.mean(axis=1, keepdims=True)
    gains = np.exp(rng.normal(0, 0.22 * strength) + rng.normal(0, 0.06 * strength, (3, 1)))
    offset = rng.normal(0, 12 * strength)
    return cv2.transform(image, np.column_stack([mixing * gains, np.full(3, offset)]))


def vary_lighting(rng, image, strength):
    gains = np.exp(rng.normal(0, strength, (4, 5, 1))).astype(np.float32).repeat(3, axis=2)
    return cv2.multiply(image, cv2.resize(gains, image.shape[1::-1]), dtype=cv2.CV_8U)


def blend_images(foreground, background, alpha):
    return cv2.blendLinear(foreground, background, alpha, 1 - alpha)


def add_distractors(rng, image, fish_length):
    size = np.array(image.shape[1::-1])
    if rng.random() < 0.3:
        drawing.draw_bar(rng, image, size * rng.random(2), fish_length * rng.uniform(0.25, 0.9))
    if rng.random() < 0.3:
        drawing.draw_ball(rng, image, size * rng.random(2), fish_length * rng.uniform(0.05, 0.2))


def add_hands(rng, image, mask, pose):
    """Draws fingers that reach over the edge of the body, which keeps its label beneath them."""
    color, side = drawing.sample_skin_color(rng), rng.choice([-1, 1])
    half_depth = 0.8 * cv2.countNonZero(mask) / pose.length**2 / abs(pose.depth_scale)
    for along in rng.uniform((-0.3, 0.05), (-0.05, 0.3))[: rng.integers(1, 3)]:
        fingertip = pose.to_pixels(along, side * half_depth * rng.uniform(-0.1, 0.7))
        direction = fingertip - pose.to_pixels(along + rng.normal(0, 0.15), side * 0.5)
        direction /= np.linalg.norm(direction)
        finger_width = pose.length * rng.uniform(0.025, 0.06)
        drawing.draw_fingers(rng, image, fingertip, direction, finger_width, color)


def add_blotches(rng, image, mask, fish_length):
    """Gives the fish a random pattern, so that an unfamiliar species is recognized by its shape."""
    cell_size = max(2, fish_length * rng.uniform(0.01, 0.07))
    noise = rng.normal(0, 1, np.ceil(np.divide(mask.shape, cell_size)).astype(int))
    pattern = cv2.resize(noise, mask.shape[::-1], interpolation=cv2.INTER_CUBIC)
    alpha = np.clip(3 * (pattern - rng.uniform(-0.2, 1)), 0, rng.uniform(0.5, 1)) * mask / 255
    gain, offset = rng.choice([(0.25, 0), (0.5, 130)])
    blotches = jitter_colors(rng, cv2.convertScaleAbs(image, alpha=gain, beta=offset), 1)
    return blend_images(blotches, image, alpha.astype(np.float32))


def add_border(rng, image, pose):
    """Ends the photo just before or after one end of the fish. The targets continue past it."""
    sign = rng.choice([-1, 1])
    point = pose.to_pixels(sign * rng.uniform(0.43, 0.55), 0)
    outward = point - pose.to_pixels(0, 0)
    angle = np.arctan2(outward[1], outward[0]) + rng.normal(0, 0.3)
    rows, columns = np.ogrid[: image.shape[0], : image.shape[1]]
    distances = (columns - point[0]) * np.cos(angle) + (rows - point[1]) * np.sin(angle)
    image[distances > 0] = BORDER_COLOR


def simulate_camera(rng, image):
    image = jitter_colors(rng, image, 0.75)
    if rng.random() < 0.3:
        image = cv2.GaussianBlur(image, (5, 5), rng.uniform(0.4, 1.1))
    if rng.random() < 0.25:
        _, encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, rng.integers(45, 90)])
        image = cv2.imdecode(encoded, cv2.IMREAD_COLOR)
    return image
