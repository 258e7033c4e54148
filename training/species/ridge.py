"""Fits the linear map from the networks' features to a score for each species."""

import torch
from torch.nn import functional

# For a species with REFERENCE_PHOTO_COUNT photos.
RIDGE_PENALTY = 0.3
REFERENCE_PHOTO_COUNT = 60
# These two offset the regression's bias towards species with many photos.
PENALTY_EXPONENT = 0.5
TARGET_EXPONENT = -0.15
# Keeps channels that hardly vary from being amplified by standardization.
DEVIATION_OFFSET = 0.015


def fit_ridge(features, class_indexes):
    """Returns (mean, projection), such that (features - mean) @ projection are the scores."""
    mean, deviation = features.mean(0), features.std(0) + DEVIATION_OFFSET
    inputs = functional.normalize((features - mean) / deviation)
    class_sizes = class_indexes.bincount() / REFERENCE_PHOTO_COUNT
    targets = functional.one_hot(class_indexes) * class_sizes**TARGET_EXPONENT
    penalties = RIDGE_PENALTY * class_sizes[class_indexes] ** PENALTY_EXPONENT
    # The dual form, because there are fewer photos than features.
    dual_weights = torch.linalg.solve(inputs @ inputs.T + torch.diag(penalties), targets)
    return mean, inputs.T @ dual_weights / deviation[:, None]
