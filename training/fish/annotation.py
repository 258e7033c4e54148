"""A photo with one annotated fish, and the geometry that derives its body from its outline."""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy import interpolate, ndimage

# Length in pixels of a fish whose mask has been aligned with its axis.
ALIGNED_LENGTH = 400
# No fin stands out from the outline before this column.
HEAD_COLUMN = 72


@dataclass
class FishAnnotation:
    """Masks are uint8 images the size of `image`, with 255 inside and 0 outside."""

    image: np.ndarray
    # The network's target: the body and the caudal fin, including what fingers cover.
    mask: np.ndarray
    # The alpha channel with which the fish is pasted onto another background.
    matte: np.ndarray
    snout: np.ndarray
    tail: np.ndarray
    # Whether the back is up, once the image is rotated to put the snout left of the tail.
    is_upright: bool = True
    # False for a polygon, which only approximates the fish's edge.
    has_exact_mask: bool = True


def build_axis_transform(snout, tail, length, origin):
    """Returns the 2x3 similarity that maps `snout` to `origin` and `tail` `length` to its right."""
    axis = np.subtract(tail, snout)
    cosine, sine = axis * length / (axis @ axis)
    rotation = np.array([[cosine, sine], [-sine, cosine]])
    return np.column_stack([rotation, np.asarray(origin) - rotation @ snout])


def transform_points(transform, points):
    return np.asarray(points) @ transform[:, :2].T + transform[:, 2]


def select_largest_component(mask):
    label_count, labels, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    if label_count < 2:
        return np.zeros(mask.shape, bool)
    return labels == 1 + np.argmax(statistics[1:, cv2.CC_STAT_AREA])


def snap_endpoints(fish_mask, snout, tail):
    """Moves approximate endpoints to the mask's snout tip and the middle of its tail tips."""
    points = np.argwhere(fish_mask > 127)[:, ::-1]
    for _ in range(2):
        transform = build_axis_transform(snout, tail, 1, (0, 0))
        along, across = transform_points(transform, points).T
        snout_across = across[along < along.min() + 0.015]
        tail_across = across[along > along.max() - 0.12]
        aligned_endpoints = [
            (along.min(), snout_across.mean()),
            (along.max(), (tail_across.min() + tail_across.max()) / 2),
        ]
        snout, tail = transform_points(cv2.invertAffineTransform(transform), aligned_endpoints)
    return snout, tail


def measure_edges(aligned_mask):
    """Returns the first and last row of the foreground run nearest the axis, in each column."""
    axis_row = aligned_mask.shape[0] / 2
    edges = np.full((2, aligned_mask.shape[1]), axis_row)
    for column_index, column in enumerate(aligned_mask.T):
        runs = np.flatnonzero(np.diff(column, prepend=False, append=False)).reshape(-1, 2)
        if len(runs) > 0:
            axis_distances = np.maximum(runs[:, 0] - axis_row, axis_row - runs[:, 1])
            edges[:, column_index] = runs[np.argmin(axis_distances)] - 0.5
    return edges


def find_peduncle_column(aligned_mask):
    """Returns the column before the caudal fin where the outline, fins included, is narrowest."""
    columns = range(int(0.68 * ALIGNED_LENGTH), int(0.88 * ALIGNED_LENGTH))
    return min(columns, key=lambda column: np.ptp(np.flatnonzero(aligned_mask[:, column])))


def remove_fins(half_depths, section_points, peduncle_column):
    """Trims one side's profile wherever it bulges more sharply than a body does.

    `section_points` holds (column, half depth) pairs that are known to lie on the body's edge.
    """
    offsets = np.linspace(-1, 1, ALIGNED_LENGTH // 2 + 1)
    parabola = -0.65 * np.percentile(half_depths, 75) * offsets**2
    opened = ndimage.grey_opening(half_depths, structure=parabola, mode="nearest")
    if len(section_points) == 0:
        return opened
    knots = [(column, half_depths[column]) for column in (HEAD_COLUMN // 2, HEAD_COLUMN)]
    knots += [point for point in section_points if HEAD_COLUMN + 8 < point[0] < peduncle_column - 8]
    knots.append((peduncle_column, half_depths[peduncle_column]))
    columns = np.arange(HEAD_COLUMN, peduncle_column)
    limits = interpolate.Akima1DInterpolator(*np.transpose(knots))(columns)
    opened[columns] = np.minimum(half_depths[columns], limits)
    return opened


def derive_body_mask(fish_mask, snout, tail, body_edge_points=()):
    """Returns `fish_mask` with the caudal fin as its only fin, cut through `body_edge_points`."""
    transform = build_axis_transform(snout, tail, ALIGNED_LENGTH, (0, ALIGNED_LENGTH / 2))
    aligned_size = (ALIGNED_LENGTH, ALIGNED_LENGTH)
    aligned_mask = cv2.warpAffine(fish_mask, transform, aligned_size) > 127
    top, bottom = measure_edges(aligned_mask)
    columns = np.arange(ALIGNED_LENGTH)
    center = np.polynomial.Polynomial.fit(columns, (top + bottom) / 2, 3)

    peduncle_column = find_peduncle_column(aligned_mask)
    edge_points = transform_points(transform, np.reshape(body_edge_points, (-1, 2)))
    offsets = sorted((column, row - center(column)) for column, row in edge_points)
    upper_points = [(column, -offset) for column, offset in offsets if offset < 0]
    lower_points = [(column, offset) for column, offset in offsets if offset > 0]
    body_top = center(columns) - remove_fins(center(columns) - top, upper_points, peduncle_column)
    body_bottom = center(columns) + remove_fins(
        bottom - center(columns), lower_points, peduncle_column
    )

    rows = columns[:, None]
    aligned_body = ((rows > body_top) & (rows < body_bottom)) | (columns >= peduncle_column)
    aligned_body[:, :HEAD_COLUMN] = True
    body_mask = cv2.warpAffine(
        aligned_body.astype(np.uint8) * 255,
        transform,
        fish_mask.shape[::-1],
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return select_largest_component(np.minimum(body_mask, fish_mask) > 127).astype(np.uint8) * 255


def build_feathered_matte(mask, fish_length):
    """Returns a matte for an inexact mask, wide enough to keep the fish's real edge and fins."""
    distances = cv2.distanceTransform((mask < 128).astype(np.uint8), cv2.DIST_L2, 3)
    return np.interp(distances / fish_length, (0.02, 0.06), (255, 0)).astype(np.uint8)
