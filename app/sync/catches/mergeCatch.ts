import type {Catch} from '@tailspan/core/catches/catch';
import {getEditedFields} from '@tailspan/core/catches/catchRules';
import type {CatchEdit} from '@tailspan/core/catches/catchSchemas';
import type {Species} from '@tailspan/core/species/species';
import type {StoredCatch} from '../../database/catches/localCatch';

type SpeciesByCode = Map<string, Pick<Species, 'girthRatio'>>;

export const EMPTY_LOCAL_FIELDS = {
  pictureFileName: null,
  thumbnailFileName: null,
  videoFileName: null,
  unsentEdit: {},
  refusal: null,
  isDeleted: false,
} satisfies Partial<StoredCatch>;

/** Applies `edit` with the server's own rules, and remembers it as unsent. */
export const applyEdit = (
  storedCatch: StoredCatch,
  edit: CatchEdit,
  speciesByCode: SpeciesByCode,
): StoredCatch => ({
  ...storedCatch,
  ...getEditedFields(
    storedCatch,
    edit,
    code => speciesByCode.get(code)?.girthRatio,
  ),
  unsentEdit: {...storedCatch.unsentEdit, ...edit},
});

/** Returns the part of `unsentEdit` that was changed again after `sentEdit` was sent. */
export const subtractEdit = (
  unsentEdit: CatchEdit,
  sentEdit: CatchEdit,
): CatchEdit => {
  const isLocationSent =
    unsentEdit.lat === sentEdit.lat && unsentEdit.lon === sentEdit.lon;
  const isSent = (name: keyof CatchEdit) =>
    name === 'lat' || name === 'lon'
      ? isLocationSent
      : unsentEdit[name] === sentEdit[name];
  return Object.fromEntries(
    Object.entries(unsentEdit).filter(
      ([name]) => !isSent(name as keyof CatchEdit),
    ),
  );
};

/** Takes the server's value of every field that has no unsent edit on this phone. */
export const mergeCatch = (
  storedCatch: StoredCatch | undefined,
  serverCatch: Catch,
  speciesByCode: SpeciesByCode,
): StoredCatch => {
  if (!storedCatch) {
    return {...serverCatch, ...EMPTY_LOCAL_FIELDS};
  }
  // The server has the catch, so an earlier attempt of a refused upload succeeded.
  const refusal =
    storedCatch.refusal?.action === 'upload' ? null : storedCatch.refusal;
  if (serverCatch.status === 'failed') {
    // The server erases everything else of a failed catch; the phone keeps it.
    const {status, failReason} = serverCatch;
    return {...storedCatch, status, failReason, refusal};
  }
  return applyEdit(
    {...storedCatch, ...serverCatch, refusal},
    storedCatch.unsentEdit,
    speciesByCode,
  );
};
