import type {Product} from '@tailspan/core/products/product';
import {updateCatch} from '../../database/catches/catchStore';
import type {CatchMarker, StoredCatch} from '../../database/catches/localCatch';
import {fetchProducts} from '../../database/tables/products';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';

export const getMarkerFields = (product: Product | null): CatchMarker => ({
  productId: product?.id ?? null,
  markerModel: product?.model ?? null,
  markerSizeMm: product?.knownSizeMm ?? null,
});

/**
 * Gives a catch without a product the newest one, of the catch's marker model
 * if that is known. Resolves to its id, or to null if there is none yet.
 */
export const assignMarker = async (
  {database}: AccountResources,
  {id, markerModel}: StoredCatch,
): Promise<string | null> => {
  const product = (await fetchProducts(database)).find(
    ({model, refusal}) =>
      refusal?.action !== 'register' &&
      (markerModel === null || model === markerModel),
  );
  if (product) {
    await writeBatch(database, batch =>
      updateCatch(batch, id, getMarkerFields(product)),
    );
  }
  return product?.id ?? null;
};
