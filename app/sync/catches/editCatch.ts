import {parseInput} from '@tailspan/core/api/parseInput';
import type {Catch} from '@tailspan/core/catches/catch';
import {
  type CatchEdit,
  catchEditSchema,
} from '@tailspan/core/catches/catchSchemas';
import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {findCatch, putCatches} from '../../database/catches/catchStore';
import {fetchSpeciesByCode} from '../../database/tables/species';
import {type Batch, writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {enqueueItem, type OutboxOperation} from '../outbox';
import {storeCatchResponse} from './applyCatchChanges';
import {createRefusalRecorder} from './catchRefusal';
import {applyEdit} from './mergeCatch';

/** Sends only the edited fields, so that edits of other fields on another phone survive. */
export const editCatchOperation: OutboxOperation = {
  type: 'catch.edit',

  send: async (resources, {subjectId: catchId}) => {
    const storedCatch = await findCatch(resources.database, catchId);
    const isEditableOnServer =
      storedCatch?.status === 'measuring' || storedCatch?.status === 'measured';
    if (storedCatch?.refusal?.action === 'upload') {
      return 'wait';
    }
    if (!isEditableOnServer || storedCatch.refusal) {
      return 'done';
    }
    const {unsentEdit} = storedCatch;
    if (Object.keys(unsentEdit).length > 0) {
      const response = resources.client
        .patch<Catch>(`/catches/${catchId}`, unsentEdit)
        .then(({data}) => data);
      await storeCatchResponse(resources, catchId, response, unsentEdit);
    }
    return 'done';
  },

  recordRefusal: createRefusalRecorder('edit'),
};

/** Throws InvalidInputError for an invalid `edit`. Does nothing to a deleted catch. */
export const addCatchEdit = async (
  batch: Batch,
  catchId: string,
  edit: CatchEdit,
): Promise<void> => {
  const validEdit = parseInput(catchEditSchema, edit);
  const storedCatch = await findCatch(batch.database, catchId);
  if (!storedCatch) {
    return;
  }
  // A new edit supersedes a refused edit or deletion, but not a refused upload.
  const refusal =
    storedCatch.refusal?.action === 'upload' ? storedCatch.refusal : null;
  const speciesByCode = await fetchSpeciesByCode(batch.database);
  await putCatches(batch, [
    applyEdit({...storedCatch, refusal}, validEdit, speciesByCode),
  ]);
  await enqueueItem(batch, editCatchOperation, catchId);
};

export const editCatch = (
  {database}: AccountResources,
  catchId: string,
  edit: CatchEdit,
): Promise<void> =>
  writeBatch(database, batch => addCatchEdit(batch, catchId, edit));

export const saveCatch = (resources: AccountResources, catchId: string) =>
  editCatch(resources, catchId, {isSaved: true});

/** A null `speciesCode` is "Unknown". Girth and weight are recomputed at once. */
export const setCatchSpecies = (
  resources: AccountResources,
  catchId: string,
  speciesCode: string | null,
) => editCatch(resources, catchId, {speciesCode});

export const setCatchNotes = (
  resources: AccountResources,
  catchId: string,
  notes: string,
) => editCatch(resources, catchId, {notes});

export const setCatchLocation = (
  resources: AccountResources,
  catchId: string,
  location: Coordinates | null,
) =>
  editCatch(resources, catchId, {
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
  });
