"""The position, size and bend of the fish in a training sample."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from fish.annotation import transform_points

# (width, height) of the three views that the detector takes of a photo.
VIEW_SIZES = {"frame": (193, 193), "crop": (289, 161), "endpoint": (161, 193)}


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


def build_rotation_matrix(angle):
    return np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])


def sample_pose(rng, view, bend_probability):
    size = np.array(VIEW_SIZES[view])
    anchor_along = 0
    if view == "frame":
        length, angle = rng.triangular(40, 110, 235), rng.uniform(0, 2 * np.pi)
        anchor = size / 2 + rng.normal(0, max(13, (210 - length) / 5), 2)
    elif view == "crop":
        length, angle = rng.triangular(175, 236, 290), rng.normal(0, 0.08)
        angle += np.pi * (rng.random() < 0.12)  # The first pass can confuse snout and tail.
        anchor = size / 2 + rng.normal(0, (10, 7))
    else:
        length, angle = rng.uniform(440, 560), rng.normal(0, 0.12)
        anchor_along = rng.choice([-0.43, 0.43], p=[0.4, 0.6])
        anchor = size / 2 + rng.normal(0, 11, 2)
    rotation = build_rotation_matrix(angle)
    shear = np.array([[1, rng.normal(0, 0.06)], [0, 1]])
    maximum_curvature = 1.1 if rng.random() < bend_probability else 0.15
    pose = Pose(
        transform=np.column_stack([rotation @ shear * length, (0, 0)]),
        length=length,
        curvature=float(rng.choice([-1, 1]) * rng.uniform(0.01, maximum_curvature)),
        wave_amplitude=float(rng.normal(0, 0.025) * (rng.random() < 0.2)),
        depth_scale=float(rng.choice([-1, 1]) * rng.uniform(0.78, 1.22)),
    )
    pose.transform[:, 2] = anchor - pose.to_pixels(anchor_along, 0)
    return pose


def sample_neighbor_pose(rng, pose, side):
    """Returns the pose of a fish that lies beside the one in `pose`; `side` is 1 or -1."""
    angle = rng.normal(0, 0.1) + np.pi * (rng.random() < 0.25)
    scale = rng.uniform(0.7, 1.1)
    rotation = build_rotation_matrix(angle)
    center = pose.to_pixels(rng.normal(0, 0.08), side * rng.uniform(0.2, 0.4))
    transform = np.column_stack([scale * rotation @ pose.transform[:, :2], center])
    return replace(pose, transform=transform, length=scale * pose.length)
