"""Builds the maps that the network must predict for a sample."""

import cv2
import numpy as np

from fish.network import MASK, OUTPUT_CHANNEL_COUNT, OUTPUT_STRIDE, POSITION, SNOUT, TAIL, UPRIGHT

# The channel after the network's outputs holds each pixel's weight in the mask loss.
MASK_WEIGHT = OUTPUT_CHANNEL_COUNT
EDGE_WEIGHT = 20
# In input pixels. server/vision/fish/endpoint.ts subtracts it again.
ENDPOINT_MASK_DILATION = 6
# In input pixels of the endpoint view: how far a polygon's edge can lie from the fish's.
POLYGON_TOLERANCE = 6


def subsample_array(array):
    return array[::OUTPUT_STRIDE, ::OUTPUT_STRIDE]


def render_heatmap(shape, point, sigma):
    rows, columns = (np.arange(size, dtype=np.float32) * OUTPUT_STRIDE for size in shape)
    vertical = np.exp(-0.5 * ((rows - point[1]) / sigma) ** 2)
    horizontal = np.exp(-0.5 * ((columns - point[0]) / sigma) ** 2)
    return np.outer(vertical, horizontal)


def build_body_mask(mask):
    """Returns the target and its weights, which are highest at edges and inside sharp tips."""
    target = subsample_array(mask).astype(np.float32) / 255
    return target, 1 + EDGE_WEIGHT * (target - cv2.blur(target, (9, 9))) ** 2


def build_dilated_mask(mask, is_exact):
    """Returns the target and its weights. Dilation makes a thin tip wider than an output pixel.

    The edge of an inexact mask has almost no weight, so that it does not blur the predicted edge.
    """
    is_outside = (mask < 128).astype(np.uint8)
    distances = cv2.distanceTransform(is_outside, cv2.DIST_L2, cv2.DIST_MASK_PRECISE)
    # The distances are to pixel centers, which lie half a pixel inside the edge.
    edge_offsets = subsample_array(distances) - 0.5 - ENDPOINT_MASK_DILATION
    target = np.clip(0.5 - edge_offsets / (2 * OUTPUT_STRIDE), 0, 1)
    is_near_edge = np.abs(edge_offsets) < POLYGON_TOLERANCE
    return target, np.where(is_near_edge, 6 if is_exact else 0.3, 1)


def build_empty_targets(image_shape):
    output_shape = subsample_array(np.empty(image_shape)).shape
    targets = np.zeros((OUTPUT_CHANNEL_COUNT + 1, *output_shape), np.float32)
    targets[MASK_WEIGHT] = 1
    return targets


def build_targets(annotation, view, pose, coordinate_grid, mask):
    """`mask` is the annotation's mask, warped to the sample's frame."""
    targets = build_empty_targets(mask.shape)
    if not mask.any():  # A mined false positive, which has no snout or tail either.
        return targets
    targets[MASK], targets[MASK_WEIGHT] = (
        build_dilated_mask(mask, annotation.has_exact_mask)
        if view == "endpoint"
        else build_body_mask(mask)
    )
    sigma = 2 + 0.012 * pose.length
    targets[SNOUT] = render_heatmap(targets.shape[1:], pose.to_pixels(-0.5, 0), sigma)
    targets[TAIL] = render_heatmap(targets.shape[1:], pose.to_pixels(0.5, 0), sigma)
    targets[POSITION] = np.clip(subsample_array(coordinate_grid)[..., 0] + 0.5, 0, 1)
    is_flipped = pose.to_pixels(0, 0.1)[1] < pose.to_pixels(0, 0)[1]
    targets[UPRIGHT] = annotation.is_upright != is_flipped
    return targets
