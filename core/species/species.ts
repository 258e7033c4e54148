/** A figure without a source is null, and so is its source. */
export interface Species {
  /** The kebab-case common name, such as `largemouth-bass`. */
  code: string;
  commonName: string;
  scientificName: string;
  /** The longest published total length; not an angling record. */
  recordLengthMm: number | null;
  recordLengthSource: string | null;
  recordWeightG: number | null;
  recordWeightSource: string | null;
  /** Girth divided by body depth. */
  girthRatio: number | null;
  girthRatioSource: string | null;
}

/** `GET /species`, ordered by common name. */
export interface SpeciesTable {
  /** Equals `speciesVersion` of the sync feed until the table is replaced. */
  version: string;
  species: Species[];
}
