"""The species network: MobileNetV2 features of a level crop, pooled over the parts of the fish."""

import torch
from torch import nn
from torch.nn import functional

from backbone import load_backbone

POOLED_BLOCK_INDEXES = (3, 5, 6, 8, 10, 11, 12, 13, 14, 15)
# The output of this block, at MASK_STRIDE, predicts which pixels show the fish.
MASK_BLOCK_INDEX = 12
MASK_STRIDE = 16
# Brings that block's output to about unit magnitude.
MASK_FEATURE_SCALE = 0.2
# Head, flank and tail, in coordinates that run from -1 to 1 across the crop.
REGION_CENTERS = (-0.7, 0, 0.7)
REGION_SIGMA = 0.3


def pool_regions(features, mask):
    """Maps NCHW features to each channel's mean in each region, weighted by the N1HW mask."""
    height, width = (int(size) for size in features.shape[2:])
    distances = torch.linspace(-1, 1, width).repeat(height) - torch.tensor(REGION_CENTERS)[:, None]
    resized_mask = functional.interpolate(
        mask, (height, width), mode="bilinear", align_corners=True
    )
    weights = (resized_mask.flatten(2) + 0.01) * torch.exp(-0.5 * (distances / REGION_SIGMA) ** 2)
    pixels = features.permute(0, 2, 3, 1).flatten(1, 2)
    return (weights / weights.sum(2, keepdim=True) @ pixels).flatten(1)


class SpeciesNetwork(nn.Module):
    """Maps RGB images (NHWC, 0 to 255) to feature vectors and the logits of a fish mask."""

    def __init__(self, weights_name):
        super().__init__()
        self.backbone = load_backbone(weights_name)
        del self.backbone.stages[-1][-1]
        self.blocks = [block for stage in self.backbone.stages for block in stage]
        mask_channel_count = self.blocks[MASK_BLOCK_INDEX].layers[-1].out_channels
        self.mask_head = nn.Conv2d(mask_channel_count, 1, 3, padding=1)
        self.feature_count = len(REGION_CENTERS) * sum(
            self.blocks[index].layers[-1].in_channels for index in POOLED_BLOCK_INDEXES
        )

    def forward(self, images):
        features = self.backbone.stem(images.permute(0, 3, 1, 2) / 127.5 - 1)
        expanded_features, block_outputs = [], []
        for block in self.blocks:
            expanded_features.append(block.layers[:-1](features))
            output = block.layers[-1](expanded_features[-1])
            features = features + output if block.has_shortcut else output
            block_outputs.append(features)
        mask_logits = self.mask_head(MASK_FEATURE_SCALE * block_outputs[MASK_BLOCK_INDEX])
        mask = mask_logits.sigmoid()
        pooled = [pool_regions(expanded_features[index], mask) for index in POOLED_BLOCK_INDEXES]
        return (torch.cat(pooled, dim=1) + 0.01).sqrt(), mask_logits


def load_network(checkpoint_path):
    checkpoint = torch.load(checkpoint_path)
    network = SpeciesNetwork(checkpoint["weights_name"])
    network.load_state_dict(checkpoint["network"])
    return network.eval()
