"""Fine-tunes one species network: python -m species.train DATA_DIRECTORY WEIGHTS CHECKPOINT."""

import argparse
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import nn
from torch.nn import functional

from pretrained import WEIGHTS_FILES
from species.augmentation import augment_crop
from species.crops import INPUT_SIZE
from species.dataset import load_split
from species.network import MASK_STRIDE, SpeciesNetwork

BATCH_SIZE = 32
# Feature maps of this many images fit in a CPU's cache.
CHUNK_SIZE = 8
EMBEDDING_SIZE = 192
LOGIT_SCALE = 16
HEAD_LEARNING_RATE = 0.0007
# The first steps use smaller images, which take 60% of the time.
SMALL_INPUT_SIZE = (257, 129)
SMALL_INPUT_STEP_FRACTION = 0.7
CHECKPOINT_INTERVAL_STEPS = 100


class CosineClassifier(nn.Module):
    def __init__(self, feature_count, class_count):
        super().__init__()
        self.projection = nn.Sequential(
            nn.BatchNorm1d(feature_count, eps=0.003, affine=False),
            nn.Dropout(0.3),
            nn.Linear(feature_count, EMBEDDING_SIZE),
        )
        self.prototypes = nn.Parameter(torch.randn(class_count, EMBEDDING_SIZE) * 0.05)

    def forward(self, features):
        embeddings = functional.normalize(self.projection(features))
        return LOGIT_SCALE * embeddings @ functional.normalize(self.prototypes).T


def sample_batch(crops, class_indexes, size, random):
    """Returns a batch in which a species' share follows the square root of its photo count."""
    weights = np.bincount(class_indexes)[class_indexes] ** -0.5
    indexes = random.choice(len(crops), BATCH_SIZE, p=weights / weights.sum())
    samples = [
        augment_crop(crops[index], crops[random.integers(len(crops))], size, random)
        for index in indexes
    ]
    images, masks = (torch.from_numpy(np.stack(arrays)).float() for arrays in zip(*samples))
    return images, masks[:, None] / 255, torch.from_numpy(class_indexes[indexes])


def compute_losses(network, classifier, images, masks, class_indexes):
    features, mask_logits = map(torch.cat, zip(*map(network, images.split(CHUNK_SIZE))))
    # The square root widens the mask over the fins.
    mask_targets = functional.avg_pool2d(masks, MASK_STRIDE, padding=MASK_STRIDE // 2).sqrt()
    class_loss = functional.cross_entropy(classifier(features), class_indexes, label_smoothing=0.1)
    mask_loss = functional.binary_cross_entropy_with_logits(mask_logits, mask_targets)
    return torch.stack([class_loss, 2 * mask_loss])


def build_optimizer(network, classifier, backbone_learning_rate):
    head_parameters = [*network.mask_head.parameters(), *classifier.parameters()]
    head_group = {"params": head_parameters, "lr": HEAD_LEARNING_RATE}
    backbone_groups = network.backbone.build_parameter_groups(backbone_learning_rate)
    return torch.optim.Adam([head_group, *backbone_groups], fused=True)


def train_network(crops, class_indexes, arguments):
    random = np.random.default_rng(arguments.seed)
    network = SpeciesNetwork(arguments.weights).to(memory_format=torch.channels_last)
    classifier = CosineClassifier(network.feature_count, class_indexes.max() + 1)
    optimizer = build_optimizer(network, classifier, arguments.learning_rate)
    peak_rates = [group["lr"] for group in optimizer.param_groups]
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, peak_rates, total_steps=arguments.steps, pct_start=0.08, anneal_strategy="linear"
    )

    start_time, recent_losses = time.monotonic(), []
    for step in range(1, arguments.steps + 1):
        is_early_step = step < SMALL_INPUT_STEP_FRACTION * arguments.steps
        size = SMALL_INPUT_SIZE if is_early_step else INPUT_SIZE
        batch = sample_batch(crops, class_indexes, size, random)
        losses = compute_losses(network, classifier, *batch)
        optimizer.zero_grad()
        losses.sum().backward()
        optimizer.step()
        scheduler.step()
        recent_losses.append(losses.detach())
        if step % CHECKPOINT_INTERVAL_STEPS == 0 or step == arguments.steps:
            checkpoint = {"weights_name": arguments.weights, "network": network.state_dict()}
            torch.save(checkpoint, arguments.checkpoint)
            class_loss, mask_loss = torch.stack(recent_losses).mean(dim=0)
            print(
                f"step {step}, {time.monotonic() - start_time:.0f} s: "
                f"class {class_loss:.3f}, mask {mask_loss:.3f}",
                flush=True,
            )
            recent_losses.clear()


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("weights", choices=WEIGHTS_FILES, help="the pretrained weights")
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--steps", type=int, default=2800)
    parser.add_argument("--learning-rate", type=float, default=0.003)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    crops, labels = load_split(arguments.data_directory, "train")
    train_network(crops, np.unique(labels, return_inverse=True)[1], arguments)


if __name__ == "__main__":
    main()
