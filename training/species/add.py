"""Adds a species to the server's model: python -m species.add NAME PHOTO_DIRECTORY."""

import argparse
from pathlib import Path

from species.crops import cut_crops, list_photos
from species.head import build_prototype, embed_crops, find_species, read_head, write_head

MINIMUM_FISH_COUNT = 5


def is_fitted_species(head, species_code):
    """A fitted species' prototype is an axis of the embedding space."""
    return any(
        prototype["code"] == species_code and max(prototype["embedding"]) == 1
        for prototype in head["prototypes"]
    )


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", help="the species' code, common name or scientific name")
    parser.add_argument("photo_directory", type=Path)
    arguments = parser.parse_args()

    species = find_species(arguments.name)
    head = read_head()
    if is_fitted_species(head, species["code"]):
        raise SystemExit(
            f"The model is already fitted on {species['commonName']}. "
            "To use more photos of it, refit the model."
        )

    photo_paths = list_photos(arguments.photo_directory)
    crops = [crop for _, crop in cut_crops(photo_paths)] if photo_paths else []
    if len(crops) < MINIMUM_FISH_COUNT:
        raise SystemExit(
            f"Found a fish in {len(crops)} of {len(photo_paths)} photos in "
            f"{arguments.photo_directory}, expected at least {MINIMUM_FISH_COUNT}."
        )

    others = [item for item in head["prototypes"] if item["code"] != species["code"]]
    head["prototypes"] = [*others, build_prototype(species, embed_crops(crops).mean(axis=0))]
    write_head(head)


if __name__ == "__main__":
    main()
