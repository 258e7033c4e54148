import {
  createProduct,
  type Product,
  type ProductRegistration,
} from '@tailspan/core/products/product';
import {v4 as createUuid} from 'uuid';
import {fetchProducts, productTable} from '../../database/tables/products';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {enqueueItem, type OutboxOperation} from '../outbox';

export const registerProductOperation: OutboxOperation<ProductRegistration> = {
  type: 'product.register',

  send: async ({client}, {payload}) => {
    await client.post('/products', payload);
    return 'done';
  },

  recordRefusal: ({database}, {subjectId}, refusal) =>
    writeBatch(database, async batch => {
      const product = await productTable.find(database, subjectId);
      if (product) {
        await productTable.put(batch, [
          {...product, refusal: {...refusal, action: 'register'}},
        ]);
      }
    }),
};

/**
 * Registers a marker, also offline; `serial` must be valid. A serial that is
 * already registered is sent again under its id, which retries a refusal.
 */
export const registerProduct = (
  {database, clock}: AccountResources,
  serial: string,
): Promise<Product> =>
  writeBatch(database, async batch => {
    const registeredAt = new Date(clock.now()).toISOString();
    const newProduct = createProduct(createUuid(), serial, registeredAt);
    const existingProduct = (await fetchProducts(database)).find(
      candidate => candidate.serial === newProduct.serial,
    );
    const product = existingProduct
      ? {...existingProduct, refusal: undefined}
      : newProduct;
    await productTable.put(batch, [product]);
    await enqueueItem(batch, registerProductOperation, product.id, {
      id: product.id,
      type: product.type,
      serial: product.serial,
    });
    return product;
  });
