import {type Database, Q} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';
import type {Product} from '@tailspan/core/products/product';
import {map} from 'rxjs';
import type {ApiFailure} from '../../api/apiError';
import {defineDocumentTable, DocumentModel} from '../documentTable';

export interface LocalProduct extends Product {
  /** Present when the server refused the last registration or removal. */
  refusal?: ApiFailure & {action: 'register' | 'remove'};
}

class ProductModel extends DocumentModel {
  static table = 'products';

  @field('registered_at') registeredAt!: number;
}

export const productTable = defineDocumentTable<LocalProduct, ProductModel>({
  modelClass: ProductModel,
  getId: ({id}) => id,
  columns: [{name: 'registered_at', type: 'number'}],
  setColumns: (model, {registeredAt}) => {
    model.registeredAt = Date.parse(registeredAt);
  },
});

const NEWEST_FIRST = Q.sortBy('registered_at', Q.desc);

export const fetchProducts = (database: Database) =>
  productTable.query(database, NEWEST_FIRST);

const selectFirstOfEachSerial = (products: LocalProduct[]): LocalProduct[] =>
  products.filter(
    product =>
      product === products.find(({serial}) => serial === product.serial),
  );

/** Emits one product for each serial, which two offline phones may each have registered. */
export const observeProducts = (database: Database) =>
  productTable
    .observe(database, NEWEST_FIRST)
    .pipe(map(selectFirstOfEachSerial));
