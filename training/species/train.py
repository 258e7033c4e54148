"""Fits the species network: python -m species.train DATA_DIRECTORY CHECKPOINT."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch.nn import functional

from species.augmentation import augment_crop
from species.dataset import load_split
from species.network import EMBEDDING_SIZE, SpeciesNetwork

BATCH_SIZE = 32
LOGIT_SCALE = 16
FROZEN_STAGE_COUNT = 3
CHECKPOINT_INTERVAL_STEPS = 250


def generate_batches(crops, class_indexes, random):
    """Yields batches in which a species' share follows the square root of its photo count."""
    weights = np.bincount(class_indexes)[class_indexes] ** -0.5
    while True:
        indexes = random.choice(len(crops), BATCH_SIZE, p=weights / weights.sum())
        images = [
            augment_crop(crops[index], crops[random.integers(len(crops))], random)
            for index in indexes
        ]
        yield torch.from_numpy(np.stack(images)).float(), torch.from_numpy(class_indexes[indexes])


def build_optimizer(network, prototypes, backbone_learning_rate):
    head_group = {"params": [*network.projection.parameters(), prototypes], "lr": 0.0007}
    backbone_groups = network.backbone.build_parameter_groups(backbone_learning_rate)
    return torch.optim.Adam([head_group, *backbone_groups], fused=True)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--steps", type=int, default=1250)
    parser.add_argument("--learning-rate", type=float, default=0.003)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)

    crops, labels = load_split(arguments.data_directory, "train")
    class_labels, class_indexes = np.unique(labels, return_inverse=True)
    batches = generate_batches(crops, class_indexes, np.random.default_rng(arguments.seed))
    network = SpeciesNetwork().to(memory_format=torch.channels_last)
    network.backbone.freeze_stages(FROZEN_STAGE_COUNT)
    prototypes = torch.nn.Parameter(torch.randn(len(class_labels), EMBEDDING_SIZE) * 0.05)
    optimizer = build_optimizer(network, prototypes, arguments.learning_rate)
    peak_rates = [group["lr"] for group in optimizer.param_groups]
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, peak_rates, total_steps=arguments.steps, pct_start=0.15
    )

    for step, (images, targets) in zip(range(1, arguments.steps + 1), batches):
        logits = LOGIT_SCALE * network(images) @ functional.normalize(prototypes).T
        loss = functional.cross_entropy(logits, targets, label_smoothing=0.1)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        scheduler.step()
        if step % CHECKPOINT_INTERVAL_STEPS == 0 or step == arguments.steps:
            print(f"step {step}: loss {loss.item():.3f}", flush=True)
            prototypes_by_label = dict(zip(class_labels.tolist(), prototypes.detach()))
            checkpoint = {"network": network.state_dict(), "prototypes": prototypes_by_label}
            torch.save(checkpoint, arguments.checkpoint)


if __name__ == "__main__":
    main()
