import {findCatch, updateCatch} from '../../database/catches/catchStore';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {enqueueFirst} from '../outbox';
import {addCatchDeletion} from './deleteCatch';
import {addCatchEdit} from './editCatch';
import {uploadCatchOperation} from './uploadCatch';

/** Sends a refused upload, edit or deletion again, at the angler's request. */
export const retryCatch = (
  resources: AccountResources,
  catchId: string,
): Promise<void> =>
  writeBatch(resources.database, async batch => {
    const refusal = (await findCatch(resources.database, catchId))?.refusal;
    switch (refusal?.action) {
      case 'upload':
        await updateCatch(batch, catchId, {
          refusal: null,
          // The catch then takes another product of the same marker model.
          ...(refusal.code === 'product_not_found' && {productId: null}),
        });
        return enqueueFirst(batch, uploadCatchOperation, catchId);
      case 'edit':
        return addCatchEdit(batch, catchId, {});
      case 'delete':
        return addCatchDeletion(batch, resources, catchId);
    }
  });
