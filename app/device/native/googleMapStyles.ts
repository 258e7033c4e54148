import type {MapStyleElement} from 'react-native-maps';

export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  {featureType: 'poi.business', stylers: [{visibility: 'off'}]},
  {featureType: 'transit', stylers: [{visibility: 'off'}]},
];

// The library's userInterfaceStyle has no effect on Google Maps for iOS.
export const DARK_MAP_STYLE: MapStyleElement[] = [
  ...LIGHT_MAP_STYLE,
  {elementType: 'geometry', stylers: [{color: '#26292b'}]},
  {elementType: 'labels.text.fill', stylers: [{color: '#b9bdc2'}]},
  {elementType: 'labels.text.stroke', stylers: [{color: '#101112'}]},
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{color: '#22332a'}],
  },
  {featureType: 'road', elementType: 'geometry', stylers: [{color: '#45484c'}]},
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{color: '#12354d'}],
  },
];
