import type {Product} from '@tailspan/core/products/product';
import {productTable} from '../../database/tables/products';
import {fetchQueuedSubjectIds} from '../outbox';
import {registerProductOperation} from '../products/registerProduct';
import {removeProductOperation} from '../products/removeProduct';
import type {ChangeApplier, SyncFeature} from '../syncFeature';

const applyProductChanges: ChangeApplier<Product> = async (
  batch,
  {records, deletedIds},
) => {
  const locallyRemovedIds = await fetchQueuedSubjectIds(
    batch.database,
    removeProductOperation,
  );
  await productTable.put(
    batch,
    records.filter(({id}) => !locallyRemovedIds.has(id)),
  );
  await productTable.remove(batch, deletedIds);
};

export const productsFeature: SyncFeature = {
  operations: [registerProductOperation, removeProductOperation],
  changeAppliers: {product: applyProductChanges},
};
