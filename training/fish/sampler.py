"""Chooses and renders the samples of each training batch."""

import itertools

import numpy as np
from torch.utils.data import IterableDataset

from fish import composites, datasets, drawing

BATCH_SIZE = 8
DRAWN_FISH_COUNT = 150
BACKGROUND_CROP_PROBABILITY = 0.02
FISH_SET_WEIGHTS = {"drawn": 0.02, "specimens": 0.09, "cutouts": 0.04, "anglers": 0.85}
SET_WEIGHTS = {
    # Every frame has a fish, because the frame only proposes and the crop decides.
    "frame": FISH_SET_WEIGHTS,
    "crop": {**FISH_SET_WEIGHTS, "false_positives": 0.07},
    # The magnified view needs exact outlines as much as it needs variety.
    "endpoint": {"drawn": 0.03, "specimens": 0.25, "cutouts": 0.17, "anglers": 0.55},
}
PASTE_PROBABILITIES = {
    "drawn": 1,
    "specimens": 0.85,
    "cutouts": 1,
    "anglers": 0.1,
    "false_positives": 0,
}


class BatchSampler(IterableDataset):
    def __init__(self, data_directory, views, seed):
        self.views = views
        self.rng = np.random.default_rng(seed)
        self.backgrounds = datasets.load_backgrounds(data_directory)
        self.annotation_sets = {
            name: list(datasets.load_annotations(data_directory, name).values())
            for name in PASTE_PROBABILITIES
        }
        self.annotation_sets["drawn"] = [
            drawing.draw_fish(self.rng) for _ in range(DRAWN_FISH_COUNT)
        ]

    def choose_set_name(self, view):
        set_weights = SET_WEIGHTS[view]
        names = [name for name in set_weights if self.annotation_sets[name]]
        weights = np.array([set_weights[name] for name in names])
        return self.rng.choice(names, p=weights / weights.sum())

    def render_sample(self, view):
        if view == "crop" and self.rng.random() < BACKGROUND_CROP_PROBABILITY:
            return composites.render_negative_sample(self.rng, self.backgrounds, view)
        set_name = self.choose_set_name(view)
        annotations = self.annotation_sets[set_name]
        annotation = annotations[self.rng.integers(len(annotations))]
        is_pasted = self.rng.random() < PASTE_PROBABILITIES[set_name]
        return composites.render_fish_sample(
            self.rng, annotation, self.backgrounds, view, is_pasted
        )

    def __iter__(self):
        for view in itertools.cycle(self.views):
            images, targets = zip(*(self.render_sample(view) for _ in range(BATCH_SIZE)))
            yield view, np.stack(images), np.stack(targets)
