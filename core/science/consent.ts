import {boolean, type InferType, object} from 'yup';

/** `GET /consent`, and the sync kind `consent`, whose id is the account's. */
export interface ScienceConsent {
  granted: boolean;
  /** The latest grant, by the server's clock. */
  grantedAt: string | null;
  /** The latest withdrawal, by the server's clock. */
  withdrawnAt: string | null;
}

export const DEFAULT_CONSENT: ScienceConsent = {
  granted: false,
  grantedAt: null,
  withdrawnAt: null,
};

/** `PUT /consent`. */
export const consentChoiceSchema = object({
  granted: boolean().strict().required('required'),
});

export type ConsentChoice = InferType<typeof consentChoiceSchema>;

/** Increases with every change, so it orders two copies of one consent. */
export const getLastChangeMs = ({
  granted,
  grantedAt,
  withdrawnAt,
}: ScienceConsent): number => {
  const changedAt = granted ? grantedAt : withdrawnAt;
  return changedAt === null ? 0 : Date.parse(changedAt);
};

/** A repeated choice changes nothing, so a retry does not move grantedAt. */
export const applyConsentChoice = (
  consent: ScienceConsent,
  {granted}: ConsentChoice,
  nowMs: number,
): ScienceConsent => {
  if (granted === consent.granted) {
    return consent;
  }
  // The previous change may have been stamped by a server whose clock is ahead.
  const changedAt = new Date(
    Math.max(nowMs, getLastChangeMs(consent) + 1),
  ).toISOString();
  return granted
    ? {...consent, granted, grantedAt: changedAt}
    : {...consent, granted, withdrawnAt: changedAt};
};

/** True if consent has been granted without interruption from `epochMs` until now. */
export const isGrantedSince = (
  {granted, grantedAt}: ScienceConsent,
  epochMs: number,
): boolean => granted && grantedAt !== null && Date.parse(grantedAt) <= epochMs;
