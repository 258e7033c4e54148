import type {Product} from '@tailspan/core/products/product';
import {useProducts} from '../../session/hooks';
import {selectActiveProductId} from '../../store/account';
import {useAppSelector} from '../../store/hooks';

/** Returns the chosen marker or else the newest, null if there is none, and undefined while loading. */
export const useActiveProduct = (): Product | null | undefined => {
  const {data: products} = useProducts();
  const activeProductId = useAppSelector(selectActiveProductId);
  return (
    products &&
    (products.find(({id}) => id === activeProductId) ?? products[0] ?? null)
  );
};
