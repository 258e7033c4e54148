"""The species network: MobileNetV2 features of a level crop, projected to a unit embedding."""

import torch
from torch import nn
from torch.nn import functional

from backbone import load_backbone

EMBEDDING_SIZE = 192
# The later blocks are specialized for detection, and separate species worse than these.
POOLED_BLOCK_INDEXES = (3, 5, 6, 8, 10, 11, 12, 13)
# Head, flank and tail, in coordinates that run from -1 to 1 across the crop.
REGION_CENTERS = (-0.7, 0, 0.7)
REGION_SIGMA = 0.3


def compute_gaussian_weights(size, centers):
    """Returns a (size, len(centers)) matrix whose columns sum to 1."""
    distances = torch.linspace(-1, 1, int(size))[:, None] - torch.tensor(centers)
    return torch.softmax(-0.5 * (distances / REGION_SIGMA) ** 2, dim=0)


def pool_regions(features):
    """Maps NCHW features to each channel's weighted mean in each region."""
    row_weights = compute_gaussian_weights(features.shape[2], (0,))
    column_weights = compute_gaussian_weights(features.shape[3], REGION_CENTERS)
    pixels = features.permute(0, 2, 3, 1).flatten(1, 2)
    pixel_weights = (row_weights[:, None] * column_weights).flatten(0, 1)
    return (pixel_weights.T @ pixels).flatten(1)


class SpeciesNetwork(nn.Module):
    """Maps RGB images (NHWC, 0 to 255) to unit vectors."""

    def __init__(self):
        super().__init__()
        self.backbone = load_backbone()
        del self.backbone.embedding
        del self.backbone.stages[-1][1:]
        self.blocks = [block for stage in self.backbone.stages for block in stage]
        channel_count = sum(
            self.blocks[index].layers[-1].in_channels for index in POOLED_BLOCK_INDEXES
        )
        feature_count = channel_count * len(REGION_CENTERS)
        self.projection = nn.Sequential(
            nn.BatchNorm1d(feature_count, eps=0.003, affine=False),
            nn.Dropout(0.3),
            nn.Linear(feature_count, EMBEDDING_SIZE),
        )

    def extract_features(self, images):
        features = self.backbone.stem(images.permute(0, 3, 1, 2) / 127.5 - 1)
        pooled_features = []
        for index, block in enumerate(self.blocks):
            expanded_features = block.layers[:-1](features)
            if index in POOLED_BLOCK_INDEXES:
                pooled_features.append(pool_regions(expanded_features))
            output = block.layers[-1](expanded_features)
            features = features + output if block.has_shortcut else output
        return (torch.cat(pooled_features, dim=1) + 0.01).sqrt()

    def forward(self, images):
        return functional.normalize(self.projection(self.extract_features(images)))


def load_network(checkpoint_path):
    network = SpeciesNetwork()
    network.load_state_dict(torch.load(checkpoint_path)["network"])
    return network.eval()
