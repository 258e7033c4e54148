import {idSchema} from '@tailspan/core/api/fields';
import {parseInput} from '@tailspan/core/api/parseInput';
import {
  createProduct,
  productRegistrationSchema,
} from '@tailspan/core/products/product';
import type {RegisterRoutes} from '../fakeStore';

export const registerProductRoutes: RegisterRoutes = (router, store) => {
  router.get('/products', (request, response) => {
    response.json(store.listRecords(store.authenticate(request).id, 'product'));
  });

  router.post('/products', (request, response) => {
    const account = store.authenticate(request);
    const {id, serial} = parseInput(productRegistrationSchema, request.body);
    const key = `${account.id}/${id}`;
    let product = store.registeredProducts.get(key);
    if (!product) {
      product = createProduct(id, serial, new Date().toISOString());
      store.registeredProducts.set(key, product);
      store.putRecord(account.id, 'product', id, product);
    }
    response.status(201).json(product);
  });

  router.delete('/products/:id', (request, response) => {
    const account = store.authenticate(request);
    const id = parseInput(idSchema, request.params.id);
    if (store.findRecord(account.id, 'product', id)) {
      store.putRecord(account.id, 'product', id, null);
    }
    response.status(204).end();
  });
};
