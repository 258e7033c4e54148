"""The losses of the fish network's maps."""

import torch
from torch.nn import functional

from fish.network import MASK, POSITION, SNOUT, TAIL, UPRIGHT
from fish.targets import MASK_WEIGHT

UPRIGHT_WEIGHTS = {"frame": 0, "crop": 0.6, "endpoint": 0}


def compute_mask_loss(logits, targets, weights):
    """Dice loss plus weighted cross-entropy."""
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, weights)
    probabilities, dice_weights = logits.sigmoid(), weights.clamp(max=1)
    overlap = (dice_weights * probabilities * targets).sum((1, 2))
    total = (dice_weights * (probabilities + targets)).sum((1, 2))
    return 2 * cross_entropy + (1 - (2 * overlap + 100) / (total + 100)).mean()


def compute_heatmap_loss(logits, targets):
    """Quality focal loss, normalized by the heatmaps' mass."""
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    return (cross_entropy * (logits.sigmoid() - targets).square()).sum() / (targets.sum() + 100)


def compute_losses(logits, targets, view):
    logits = logits.contiguous()
    heatmaps, mask = slice(SNOUT, TAIL + 1), targets[:, MASK]
    position_errors = (logits[:, POSITION].sigmoid() - targets[:, POSITION]).abs()
    upright_errors = functional.binary_cross_entropy_with_logits(
        logits[:, UPRIGHT], targets[:, UPRIGHT], reduction="none"
    )
    return torch.stack(
        [
            compute_mask_loss(logits[:, MASK], mask, targets[:, MASK_WEIGHT]),
            2 * compute_heatmap_loss(logits[:, heatmaps], targets[:, heatmaps]),
            2 * (position_errors * mask).sum() / (mask.sum() + 1),
            UPRIGHT_WEIGHTS[view] * (upright_errors * mask).sum() / (mask.sum() + 1),
        ]
    )
