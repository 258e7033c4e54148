import {
  getDefaultUnitSystem,
  type UnitSystem,
} from '@tailspan/core/units/unitSystem';
import {useDevice} from '../device/useDevice';
import {useAppSelector} from '../store/hooks';
import {selectUnitSystemPreference} from '../store/preferences';

export const useUnitSystem = (): UnitSystem => {
  const {region} = useDevice();
  const preference = useAppSelector(selectUnitSystemPreference);
  return preference ?? getDefaultUnitSystem(region.getCountryCode());
};
