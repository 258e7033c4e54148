import type {ApiFailure} from '../../api/apiError';
import {updateCatch} from '../../database/catches/catchStore';
import type {CatchRefusal} from '../../database/catches/localCatch';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import type {OutboxItem} from '../outbox';

export const createRefusalRecorder =
  (action: CatchRefusal['action']) =>
  (
    {database}: AccountResources,
    {subjectId}: OutboxItem,
    refusal: ApiFailure,
  ) =>
    writeBatch(database, batch =>
      updateCatch(batch, subjectId, {refusal: {...refusal, action}}),
    );
