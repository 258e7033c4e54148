"""Trains the fish network: python -m fish.train DATA_DIRECTORY CHECKPOINT."""

import argparse
import functools
import itertools
import time
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import numpy as np
import torch
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader, IterableDataset

from fish import composites, datasets, drawing
from fish.network import MASK, POSITION, SNOUT, TAIL, UPRIGHT, FishNetwork, load_network

BATCH_SIZE = 8
SHARD_COUNT = 2
DRAWN_FISH_COUNT = 150
WARMUP_STEP_COUNT = 60
CHECKPOINT_INTERVAL = 200
AVERAGING_DECAY = 0.995
EDGE_WEIGHT = 20
VIEW_CYCLE = ("frame", "crop", "endpoint", "crop")
UPRIGHT_WEIGHTS = {"frame": 0, "crop": 0.2, "endpoint": 0}
NEGATIVE_PROBABILITIES = {"frame": 0.07, "crop": 0.02, "endpoint": 0}
SET_WEIGHTS = {"drawn": 0.02, "specimens": 0.16, "anglers": 0.7, "false_positives": 0.12}
# The magnified view needs exact outlines more than it needs variety.
ENDPOINT_SET_WEIGHTS = {"drawn": 0.06, "specimens": 0.47, "anglers": 0.47}
PASTE_PROBABILITIES = {"drawn": 1, "specimens": 0.85, "anglers": 0.2, "false_positives": 0}


class BatchSampler(IterableDataset):
    def __init__(self, data_directory, seed):
        self.rng = np.random.default_rng(seed)
        self.backgrounds = datasets.load_backgrounds(data_directory)
        self.annotation_sets = {
            name: list(datasets.load_annotations(data_directory, name).values())
            for name in SET_WEIGHTS
        }
        self.annotation_sets["drawn"] = [
            drawing.draw_fish(self.rng) for _ in range(DRAWN_FISH_COUNT)
        ]

    def choose_set_name(self, view):
        set_weights = ENDPOINT_SET_WEIGHTS if view == "endpoint" else SET_WEIGHTS
        names = [name for name in set_weights if self.annotation_sets[name]]
        weights = np.array([set_weights[name] for name in names])
        return self.rng.choice(names, p=weights / weights.sum())

    def render_sample(self, view):
        if self.rng.random() < NEGATIVE_PROBABILITIES[view]:
            return composites.render_negative_sample(self.rng, self.backgrounds, view)
        set_name = self.choose_set_name(view)
        annotations = self.annotation_sets[set_name]
        annotation = annotations[self.rng.integers(len(annotations))]
        is_pasted = self.rng.random() < PASTE_PROBABILITIES[set_name]
        return composites.render_fish_sample(
            self.rng, annotation, self.backgrounds, view, is_pasted
        )

    def __iter__(self):
        for view in itertools.cycle(VIEW_CYCLE):
            images, targets = zip(*(self.render_sample(view) for _ in range(BATCH_SIZE)))
            yield view, np.stack(images), np.stack(targets)


def compute_mask_loss(logits, targets):
    """Dice loss plus cross-entropy, weighted up at edges and most of all inside sharp tips."""
    local_means = torch.from_numpy(np.stack([cv2.blur(mask, (9, 9)) for mask in targets.numpy()]))
    weights = 1 + EDGE_WEIGHT * (targets - local_means).square()
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, weights)
    probabilities = logits.sigmoid()
    overlap = (probabilities * targets).sum((1, 2))
    total = probabilities.sum((1, 2)) + targets.sum((1, 2))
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
            compute_mask_loss(logits[:, MASK], mask),
            2 * compute_heatmap_loss(logits[:, heatmaps], targets[:, heatmaps]),
            2 * (position_errors * mask).sum() / (mask.sum() + 1),
            UPRIGHT_WEIGHTS[view] * (upright_errors * mask).sum() / (mask.sum() + 1),
        ]
    )


def build_optimizer(network, learning_rate):
    network.backbone.freeze_stages(3)
    decoder_parameters = [
        parameter
        for name, parameter in network.named_parameters()
        if not name.startswith("backbone.")
    ]
    groups = network.backbone.build_parameter_groups(relative_learning_rate=1.5 * learning_rate)
    groups.append({"params": decoder_parameters, "lr": learning_rate, "weight_decay": 0.02})
    return torch.optim.AdamW(groups, betas=(0.9, 0.99), weight_decay=0, fused=True)


def compute_gradients(network, parameters, view, images, targets):
    torch.set_flush_denormal(True)  # A per-thread setting.
    losses = compute_losses(network(images.permute(0, 3, 1, 2).float()), targets, view)
    return losses.detach(), torch.autograd.grad(losses.sum(), parameters)


def backpropagate_batch(network, executor, view, images, targets):
    """Sets the parameters' gradients and returns the losses.

    Each shard of the batch has its own thread, which scales better on a CPU than splitting
    every one of the network's small operations.
    """
    parameters = [parameter for parameter in network.parameters() if parameter.requires_grad]
    results = executor.map(
        functools.partial(compute_gradients, network, parameters, view),
        images.chunk(SHARD_COUNT),
        targets.chunk(SHARD_COUNT),
    )
    shard_losses, shard_gradients = zip(*results)
    for parameter, *gradients in zip(parameters, *shard_gradients):
        # The fused optimizer requires a gradient with the parameter's memory layout.
        parameter.grad = torch.empty_like(parameter).copy_(functools.reduce(torch.add, gradients))
    return sum(shard_losses) / SHARD_COUNT


def train_network(network, sampler, arguments):
    executor = ThreadPoolExecutor(SHARD_COUNT)
    optimizer = build_optimizer(network, arguments.learning_rate)
    scheduler = torch.optim.lr_scheduler.LambdaLR(
        optimizer,
        lambda step: min((step + 1) / WARMUP_STEP_COUNT, 1, 1.6 * (1 - step / arguments.steps)),
    )
    averaged_network = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGING_DECAY), use_buffers=True
    )
    start_time, loss_sums = time.monotonic(), torch.zeros(4)
    batches = DataLoader(sampler, batch_size=None, num_workers=1)
    for step, (view, images, targets) in zip(range(1, arguments.steps + 1), batches):
        loss_sums += backpropagate_batch(network, executor, view, images, targets)
        optimizer.step()
        scheduler.step()
        averaged_network.update_parameters(network)
        if step % CHECKPOINT_INTERVAL == 0 or step == arguments.steps:
            torch.save(averaged_network.module.state_dict(), arguments.checkpoint)
            mask_loss, heatmap_loss, position_loss, upright_loss = loss_sums / CHECKPOINT_INTERVAL
            print(
                f"step {step}, {time.monotonic() - start_time:.0f} s: mask {mask_loss:.3f}, "
                f"heatmap {heatmap_loss:.3f}, position {position_loss:.3f}, "
                f"upright {upright_loss:.3f}",
                flush=True,
            )
            loss_sums.zero_()


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--initial-checkpoint", type=Path)
    parser.add_argument("--steps", type=int, default=6000)
    parser.add_argument("--learning-rate", type=float, default=0.002)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.manual_seed(arguments.seed)
    initial_checkpoint = arguments.initial_checkpoint
    network = load_network(initial_checkpoint) if initial_checkpoint else FishNetwork()
    # A shard is small and holds one view, so its statistics are noisy and biased. Once a first run
    # has estimated them, batch normalization stays frozen.
    network.train(initial_checkpoint is None)
    sampler = BatchSampler(arguments.data_directory, arguments.seed)
    train_network(network.to(memory_format=torch.channels_last), sampler, arguments)


if __name__ == "__main__":
    main()
