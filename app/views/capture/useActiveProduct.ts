import type {Product} from '@tailspan/core/products/product';
import {useProducts} from '../../session/queryHooks';
import {selectActiveSerial} from '../../store/account';
import {useAppSelector} from '../../store/hooks';

/** Returns the chosen marker or else the newest, null if there is none, and undefined while loading. */
export const useActiveProduct = (): Product | null | undefined => {
  const {data: products} = useProducts();
  const activeSerial = useAppSelector(selectActiveSerial);
  return (
    products &&
    (products.find(({serial}) => serial === activeSerial) ??
      products[0] ??
      null)
  );
};
