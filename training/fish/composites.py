"""Renders training samples: an annotated fish, warped, in its own photo or pasted on another."""

import cv2
import numpy as np

from fish.annotation import build_axis_transform
from fish.augmentation import (
    BORDER_COLOR,
    add_blotches,
    add_border,
    add_distractors,
    add_hands,
    blend_images,
    jitter_colors,
    simulate_camera,
    vary_lighting,
)
from fish.poses import VIEW_SIZES, sample_neighbor_pose, sample_pose
from fish.targets import build_empty_targets, build_targets

NEIGHBOR_PROBABILITY = 0.08
BORDER_PROBABILITY = 0.12
BLOTCH_PROBABILITY = 0.07


def warp_annotation(annotation, pose, coordinate_grid, canvas):
    """Returns the annotation's image, drawn over `canvas`, and its mask and matte."""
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
    image = cv2.remap(
        image, source_grid, None, cv2.INTER_LINEAR, canvas.copy(), cv2.BORDER_TRANSPARENT
    )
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


def add_neighbors(rng, image, mask, annotation, pose):
    """Lays copies of the fish beside and behind it. They are not in the targets."""
    alpha = mask.astype(np.float32) / 255
    for side in rng.permutation([-1, 1])[: rng.integers(1, 3)]:
        neighbor_pose = sample_neighbor_pose(rng, pose, side)
        coordinate_grid = neighbor_pose.build_coordinate_grid(image.shape[1::-1])
        neighbor, _, matte = warp_annotation(annotation, neighbor_pose, coordinate_grid, image)
        neighbor_alpha = matte.astype(np.float32) / 255 * (1 - alpha)
        image = blend_images(jitter_colors(rng, neighbor, 0.3), image, neighbor_alpha)
    return image


def render_negative_sample(rng, backgrounds, view):
    """Returns (image, targets) for a view without a fish."""
    image = sample_background(rng, backgrounds, VIEW_SIZES[view])
    add_distractors(rng, image, fish_length=180)
    return simulate_camera(rng, image), build_empty_targets(image.shape[:2])


def render_fish_sample(rng, annotation, backgrounds, view, is_pasted):
    """Returns (image, targets), on a random background if `is_pasted`."""
    # The fish with exact masks are straight, while most of the anglers' fish are already bent.
    bend_probability = 0.7 if annotation.has_exact_mask else 0.33
    size, pose = VIEW_SIZES[view], sample_pose(rng, view, bend_probability)
    coordinate_grid = pose.build_coordinate_grid(size)
    # A reduced photo covers little of a frame, whose remainder would otherwise teach nothing.
    canvas = (
        sample_background(rng, backgrounds, size)
        if view == "frame" and rng.random() < 0.6
        else np.full((*size[::-1], 3), BORDER_COLOR, np.uint8)
    )
    image, mask, matte = warp_annotation(annotation, pose, coordinate_grid, canvas)
    if rng.random() < BLOTCH_PROBABILITY:
        image = add_blotches(rng, image, mask, pose.length)
    if is_pasted:
        background = jitter_colors(rng, sample_background(rng, backgrounds, size), 0.8)
        if rng.random() < 0.3:  # A dark tail on a dark ground is the hardest edge to find.
            background = cv2.convertScaleAbs(background, alpha=rng.uniform(0.3, 0.7))
        add_distractors(rng, background, pose.length)
        image = paste_fish(rng, image, matte, background, pose.length)
    if view == "crop" and rng.random() < NEIGHBOR_PROBABILITY:
        image = add_neighbors(rng, image, mask, annotation, pose)
    if view != "endpoint" and rng.random() < (0.35 if is_pasted else 0.12):
        add_hands(rng, image, mask, pose)
    if view != "frame" and rng.random() < BORDER_PROBABILITY:
        add_border(rng, image, pose)
    targets = build_targets(annotation, view, pose, coordinate_grid, mask)
    return simulate_camera(rng, image), targets
