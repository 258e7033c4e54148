"""Trains a fish network: python -m fish.train DATA_DIRECTORY {body,endpoint} CHECKPOINT."""

import argparse
import functools
import time
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import torch
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader

from fish.losses import compute_losses
from fish.network import FishNetwork, load_network
from fish.sampler import BatchSampler

SHARD_COUNT = 2
WARMUP_STEP_COUNT = 60
CHECKPOINT_INTERVAL = 200
AVERAGING_DECAY = 0.997
# The views that each network is trained on, in rotation.
NETWORK_VIEWS = {"body": ("frame", "crop", "crop"), "endpoint": ("endpoint",)}
# The first stages are the slowest to train, and only a precise edge needs them to change.
FROZEN_STAGE_COUNTS = {"body": 3, "endpoint": 1}


def build_optimizer(network, learning_rate):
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
    start_time, recent_losses = time.monotonic(), []
    batches = DataLoader(sampler, batch_size=None, num_workers=1)
    for step, (view, images, targets) in zip(range(1, arguments.steps + 1), batches):
        recent_losses.append(backpropagate_batch(network, executor, view, images, targets))
        optimizer.step()
        scheduler.step()
        averaged_network.update_parameters(network)
        if step % CHECKPOINT_INTERVAL == 0 or step == arguments.steps:
            torch.save(averaged_network.module.state_dict(), arguments.checkpoint)
            mean_losses = torch.stack(recent_losses).mean(dim=0)
            mask_loss, heatmap_loss, position_loss, upright_loss = mean_losses
            print(
                f"step {step}, {time.monotonic() - start_time:.0f} s: mask {mask_loss:.3f}, "
                f"heatmap {heatmap_loss:.3f}, position {position_loss:.3f}, "
                f"upright {upright_loss:.3f}",
                flush=True,
            )
            recent_losses.clear()


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("network_name", choices=NETWORK_VIEWS)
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
    network.backbone.freeze_stages(FROZEN_STAGE_COUNTS[arguments.network_name])
    views = NETWORK_VIEWS[arguments.network_name]
    sampler = BatchSampler(arguments.data_directory, views, arguments.seed)
    train_network(network.to(memory_format=torch.channels_last), sampler, arguments)


if __name__ == "__main__":
    main()
