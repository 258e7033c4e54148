"""Renders training samples: an annotated fish, warped, in its own photo or pasted on another."""

from dataclasses import dataclass

import cv2
import numpy as np

from fish import drawing
from fish.annotation import build_axis_transform, transform_points
from fish.network import MASK, OUTPUT_CHANNEL_COUNT, OUTPUT_STRIDE, POSITION, SNOUT, TAIL, UPRIGHT

# (width, height) of the three views that the detector takes of a photo.
VIEW_SIZES = {"frame": (193, 193), "crop": (289, 161), "endpoint": (161, 193)}
# The detector fills the area outside a photo with the same gray.
BORDER_COLOR = (128, 128, 128)


@dataclass
class Pose:
    """Maps fish coordinates (snout at (-0.5, 0), tail at (0.5, 0)) to sample pixels."""

    transform: np.ndarray
    length: float
    # Angle in radians between the directions of the head and the tail; never exactly 0.
    curvature: float
    # Amplitude of an S-shaped bend, in fish lengths.
    wave_amplitude: float
    # Scale of the fish's depth; negative to mirror it.
    depth_scale: float

    def to_pixels(self, along, across):
        radius = 1 / self.curvature - across * self.depth_scale
        angle = along * self.curvature
        bent_point = (radius * np.sin(angle), 1 / self.curvature - radius * np.cos(angle))
        return transform_points(self.transform, bent_point)

    def build_coordinate_grid(self, size):
        """Returns the fish coordinates of every sample pixel, as an HxWx2 array."""
        inverse = cv2.invertAffineTransform(self.transform).astype(np.float32)
        columns = np.arange(size[0], dtype=np.float32)[None]
        rows = np.arange(size[1], dtype=np.float32)[:, None]
        x, y = (row[0] * columns + (row[1] * rows + row[2]) for row in inverse)
        sine, cosine = x * self.curvature, 1 - y * self.curvature
        along = np.arctan2(sine, cosine) / self.curvature
        across = (1 - cv2.magnitude(sine, cosine)) / (self.curvature * self.depth_scale)
        return cv2.merge([along, across + self.wave_amplitude * np.sin(2 * np.pi * along)])


def sample_pose(rng, view):
    size = np.array(VIEW_SIZES[view])
    anchor_along = 0
    if view == "frame":
        length, angle = rng.triangular(45, 160, 235), rng.uniform(0, 2 * np.pi)
        anchor = size / 2 + rng.normal(0, max(13, (210 - length) / 5), 2)
    elif view == "crop":
        length, angle = rng.triangular(175, 236, 290), rng.normal(0, 0.08)
        angle += np.pi * (rng.random() < 0.12)  # The first pass can confuse snout and tail.
        anchor = size / 2 + rng.normal(0, (10, 7))
    else:
        length, angle = rng.uniform(400, 560), rng.normal(0, 0.12)
        anchor_along = rng.choice([-0.44, 0.42, 0.42])
        anchor = size / 2 + rng.normal(0, 11, 2)
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    shear = np.array([[1, rng.normal(0, 0.06)], [0, 1]])
    pose = Pose(
        transform=np.column_stack([rotation @ shear * length, (0, 0)]),
        length=length,
        curvature=float(rng.choice([-1, 1]) * (0.01 + rng.choice([0.15, 0.15, 1.1]) * rng.random())),
        wave_amplitude=float(rng.normal(0, 0.025) * (rng.random() < 0.2)),
        depth_scale=float(rng.choice([-1, 1]) * rng.uniform(0.78, 1.22)),
    )
    pose.transform[:, 2] = anchor - pose.to_pixels(anchor_along, 0)
    return pose


def warp_annotation(annotation, pose, coordinate_grid):
    """Returns the annotation's image, mask and matte in the sample's frame."""
    to_fish = build_axis_transform(annotation.snout, annotation.tail, 1, (-0.5, 0))
    source_grid = cv2.transform(coordinate_grid, cv2.invertAffineTransform(to_fish))
    masks = [
        cv2.remap(mask, source_grid, None, cv2.INTER_LINEAR)
        for mask in (annotation.mask, annotation.matte)
    ]
    image = annotation.image
    reduction = np.linalg.norm(annotation.tail - annotation.snout) / pose.length
    while reduction > 1.8:
        image, source_grid, reduction = cv2.pyrDown(image), source_grid / 2, reduction / 2
    image = cv2.remap(image, source_grid, None, cv2.INTER_LINEAR, borderValue=BORDER_COLOR)
    return image, *masks


def sample_background(rng, backgrounds, size):
    source = backgrounds[rng.integers(len(backgrounds))]
    source_size = np.array(source.shape[1::-1])
    center = source_size * rng.uniform(0.35, 0.65, 2)
    scale = max(size) / source_size.max() * rng.uniform(1, 2.4)
    angle = rng.choice([0, rng.uniform(0, 360)])
    transform = cv2.getRotationMatrix2D(center.tolist(), angle, scale)
    transform[:, 2] += np.array(size) / 2 - center
    border_mode = rng.choice([cv2.BORDER_REFLECT, cv2.BORDER_CONSTANT])
    return cv2.warpAffine(source, transform, size, borderMode=border_mode, borderValue=BORDER_COLOR)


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


def paste_fish(rng, fish_image, matte, background, fish_length):
    alpha = matte.astype(np.float32) / 255
    if rng.random() < 0.7:
        translation = np.column_stack([np.eye(2), rng.normal(0, 0.012 * fish_length, 2)])
        kernel_size = 1 + 2 * int(fish_length * rng.uniform(0.005, 0.025))
        shadow = cv2.warpAffine(alpha, translation, alpha.shape[::-1])
        shadow = cv2.blur(shadow, (kernel_size, kernel_size)) * float(rng.uniform(0.2, 0.7))
        background = blend_images(np.zeros_like(background), background, shadow)
    fish_image = vary_lighting(rng, jitter_colors(rng, fish_image, 0.9), 0.2)
    return blend_images(fish_image, background, alpha)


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


def simulate_camera(rng, image):
    image = jitter_colors(rng, image, 0.75)
    if rng.random() < 0.3:
        image = cv2.GaussianBlur(image, (5, 5), rng.uniform(0.4, 1.1))
    if rng.random() < 0.25:
        _, encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, rng.integers(45, 90)])
        image = cv2.imdecode(encoded, cv2.IMREAD_COLOR)
    return image


def render_heatmap(shape, point, sigma):
    rows, columns = (np.arange(size, dtype=np.float32) * OUTPUT_STRIDE for size in shape)
    vertical = np.exp(-0.5 * ((rows - point[1]) / sigma) ** 2)
    horizontal = np.exp(-0.5 * ((columns - point[0]) / sigma) ** 2)
    return np.outer(vertical, horizontal)


def subsample_array(array):
    return array[::OUTPUT_STRIDE, ::OUTPUT_STRIDE]


def render_negative_sample(rng, backgrounds, view):
    """Returns (image, targets) for a view without a fish."""
    image = sample_background(rng, backgrounds, VIEW_SIZES[view])
    add_distractors(rng, image, fish_length=180)
    output_shape = subsample_array(image).shape[:2]
    targets = np.zeros((OUTPUT_CHANNEL_COUNT, *output_shape), np.float32)
    return simulate_camera(rng, image), targets


def render_fish_sample(rng, annotation, backgrounds, view, is_pasted):
    """Returns (image, targets), on a random background if `is_pasted`."""
    size, pose = VIEW_SIZES[view], sample_pose(rng, view)
    coordinate_grid = pose.build_coordinate_grid(size)
    image, mask, matte = warp_annotation(annotation, pose, coordinate_grid)
    if is_pasted:
        background = jitter_colors(rng, sample_background(rng, backgrounds, size), 0.8)
        if rng.random() < 0.3:  # A dark tail on a dark ground is the hardest edge to find.
            background = cv2.convertScaleAbs(background, alpha=rng.uniform(0.3, 0.7))
        add_distractors(rng, background, pose.length)
        image = paste_fish(rng, image, matte, background, pose.length)
    if view != "endpoint" and rng.random() < (0.35 if is_pasted else 0.12):
        add_hands(rng, image, mask, pose)

    output_shape = subsample_array(mask).shape
    sigma = 2 + 0.012 * pose.length
    targets = np.empty((OUTPUT_CHANNEL_COUNT, *output_shape), np.float32)
    targets[MASK] = subsample_array(mask) / 255
    targets[SNOUT] = render_heatmap(output_shape, pose.to_pixels(-0.5, 0), sigma)
    targets[TAIL] = render_heatmap(output_shape, pose.to_pixels(0.5, 0), sigma)
    targets[POSITION] = np.clip(subsample_array(coordinate_grid)[..., 0] + 0.5, 0, 1)
    is_flipped = pose.to_pixels(0, 0.1)[1] < pose.to_pixels(0, 0)[1]
    targets[UPRIGHT] = annotation.is_upright != is_flipped
    if not mask.any():  # A mined false positive, which has no snout or tail either.
        targets[:] = 0
    return simulate_camera(rng, image), targets
