import type {Product} from '@tailspan/core/products/product';
import {fetchProducts, productTable} from '../../database/tables/products';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {enqueueItem, type OutboxOperation} from '../outbox';

export const removeProductOperation: OutboxOperation<Product> = {
  type: 'product.remove',

  send: async ({client}, {subjectId}) => {
    await client.delete(`/products/${subjectId}`);
    return 'done';
  },

  recordRefusal: ({database}, {payload: product}, refusal) =>
    writeBatch(database, batch =>
      productTable.put(batch, [
        {...product, refusal: {...refusal, action: 'remove'}},
      ]),
    ),
};

/** Removes every registration of the product's serial. Catches already captured are still measured with it. */
export const removeProduct = (
  {database}: AccountResources,
  productId: string,
): Promise<void> =>
  writeBatch(database, async batch => {
    const products = await fetchProducts(database);
    const removedSerial = products.find(({id}) => id === productId)?.serial;
    for (const product of products) {
      if (product.serial === removedSerial) {
        await productTable.remove(batch, [product.id]);
        await enqueueItem(batch, removeProductOperation, product.id, product);
      }
    }
  });
