"""Reads and writes the server's species head, which rankSpecies.ts applies."""

import json

import numpy as np
import onnxruntime

from species.crops import PROJECT_DIRECTORY, render_input

WEIGHTS_DIRECTORY = PROJECT_DIRECTORY / "server" / "vision" / "weights"
NETWORK_PATH = WEIGHTS_DIRECTORY / "species.onnx"
HEAD_PATH = WEIGHTS_DIRECTORY / "species-head.json"
SPECIES_TABLE_PATH = PROJECT_DIRECTORY / "server" / "species" / "species.json"


def normalize_name(name):
    return " ".join(name.lower().replace("_", " ").rstrip(".").split())


def find_species(name):
    """Returns the species table's row with this code, common name or scientific name."""
    for species in json.loads(SPECIES_TABLE_PATH.read_text()):
        known_names = (species["code"], species["commonName"], species["scientificName"])
        if normalize_name(name) in map(normalize_name, known_names):
            return species
    raise SystemExit(f'Species "{name}" is not in {SPECIES_TABLE_PATH}. Add its row first.')


def embed_crops(crops):
    """Returns the exported network's embeddings, one row per crop."""
    session = onnxruntime.InferenceSession(NETWORK_PATH)
    inputs = ({"image": render_input(crop)} for crop in crops)
    return np.stack([session.run(None, network_input)[0] for network_input in inputs])


def build_prototype(species, embedding):
    unit_embedding = embedding.astype(float) / np.linalg.norm(embedding)
    return {
        "code": species["code"],
        "scientificName": species["scientificName"],
        "embedding": unit_embedding.round(4).tolist(),
    }


def read_head():
    return json.loads(HEAD_PATH.read_text())


def write_head(head):
    HEAD_PATH.write_text(json.dumps(head, separators=(",", ":")) + "\n")
    print(f"Wrote {len(head['prototypes'])} species to {HEAD_PATH}")
