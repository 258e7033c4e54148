import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../device/useIsOnline';
import {MapFrame} from '../map/MapFrame';
import {useMapViewport} from '../map/useMapViewport';
import {formatCoordinates} from '../pin-editor/coordinateForm';
import {createPinMarker} from '../pin-editor/createPinMarker';

const styles = StyleSheet.create({
  map: {height: 152},
  coordinates: {fontVariant: ['tabular-nums']},
});

export const LocationPreview = ({lat, lon}: Coordinates) => {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const viewport = useMapViewport(useMemo(() => [{lat, lon}], [lat, lon]));
  const text = formatCoordinates({lat, lon});

  return (
    <>
      {isOnline && (
        <MapFrame
          viewport={viewport}
          markers={[createPinMarker({lat, lon}, intl)]}
          isInteractive={false}
          style={styles.map}
        />
      )}
      <Text selectable style={styles.coordinates} testID="catch-coordinates">
        {`${text.lat}, ${text.lon}`}
      </Text>
    </>
  );
};
