const MAX_CLOCK_ERROR_MS = 5 * 60 * 1000;

const ENTRY_FLAGS = [
  'species_not_suggested',
  'over_record',
  'look_alike',
  'clock_offset',
] as const;

/** A reason for the organizer to look at an entry. The entry counts until it is rejected. */
export type EntryFlag = (typeof ENTRY_FLAGS)[number];

export interface FlagEvidence {
  /** Null for "Unknown", which claims nothing and is not flagged. */
  speciesCode: string | null;
  suggestedSpeciesCodes: string[];
  lengthMm: number;
  recordLengthMm: number | null;
  hasLookAlike: boolean;
  clockOffsetMs: number;
}

export const getEntryFlags = (evidence: FlagEvidence): EntryFlag[] => {
  const {speciesCode, recordLengthMm} = evidence;
  const isRaised: Record<EntryFlag, boolean> = {
    species_not_suggested:
      speciesCode !== null &&
      !evidence.suggestedSpeciesCodes.includes(speciesCode),
    over_record: recordLengthMm !== null && evidence.lengthMm > recordLengthMm,
    look_alike: evidence.hasLookAlike,
    clock_offset: Math.abs(evidence.clockOffsetMs) > MAX_CLOCK_ERROR_MS,
  };
  return ENTRY_FLAGS.filter(flag => isRaised[flag]);
};

/**
 * Compares with the server's time at upload, not at entry: otherwise an old
 * fish could be dated into a future contest and entered once that has started.
 */
export const isCaptureInFuture = (
  capturedAtMs: number,
  uploadedAtMs: number,
): boolean => capturedAtMs - uploadedAtMs > MAX_CLOCK_ERROR_MS;
