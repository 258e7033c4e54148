import type {Product} from '@tailspan/core/products/product';
import {productTable} from '../../database/tables/products';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {enqueue, type OutboxOperation} from '../outbox';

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

/** Catches already captured with the product are still measured with it. */
export const removeProduct = (
  {database}: AccountResources,
  productId: string,
): Promise<void> =>
  writeBatch(database, async batch => {
    const product = await productTable.find(database, productId);
    if (product) {
      await productTable.remove(batch, [productId]);
      await enqueue(batch, removeProductOperation, productId, product);
    }
  });
