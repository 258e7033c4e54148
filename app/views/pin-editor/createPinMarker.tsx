import type {Coordinates} from '@tailspan/core/trips/coordinates';
import type {IntlShape} from 'react-intl';
import type {MapMarker} from '../../device/mapView';
import {PinIcon} from '../map/MarkerIcons';
import {messages} from './messages';

export const createPinMarker = (
  coordinates: Coordinates,
  intl: IntlShape,
): MapMarker => ({
  id: 'pin',
  coordinates,
  icon: <PinIcon />,
  anchor: 'bottom',
  accessibilityLabel: intl.formatMessage(messages.pin),
});
