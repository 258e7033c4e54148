import type {Trip} from '@tailspan/core/trips/trip';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {CatchSummary} from '../../database/catches/localCatch';
import {useColors} from '../../helpers/theme';
import type {JournalFilter} from '../../store/journalFilter';
import {getCorners} from './cameraGeometry';
import {hasLocation} from './catchClusters';
import {MapFrame} from './MapFrame';
import {createPolylines, getTripRoute, selectDrawnRoutes} from './routeLines';
import {RoutesSwitch} from './RoutesSwitch';
import {useCatchMarkers} from './useCatchMarkers';
import {useMapViewport} from './useMapViewport';

const styles = StyleSheet.create({
  map: {flex: 1},
});

interface JournalMapProps {
  catches: CatchSummary[];
  trips: Trip[];
  /** The map is refitted when this changes. */
  filter: JournalFilter;
}

export const JournalMap = ({catches, trips, filter}: JournalMapProps) => {
  const colors = useColors();
  const [areRoutesShown, setAreRoutesShown] = useState(
    () => !catches.some(hasLocation),
  );
  const routes = useMemo(
    () => (areRoutesShown ? trips.map(getTripRoute) : []),
    [areRoutesShown, trips],
  );
  const viewport = useMapViewport(
    useMemo(
      () => [
        ...catches.filter(hasLocation),
        ...routes.flatMap(({bounds}) => getCorners(bounds)),
      ],
      [catches, routes],
    ),
  );
  const {markers, spotSheet} = useCatchMarkers(catches, viewport);
  const polylines = selectDrawnRoutes(routes, viewport.drawnBounds).flatMap(
    ({id, segments}) => createPolylines(id, segments, colors.accent),
  );

  const {refitCamera} = viewport;
  useEffect(refitCamera, [refitCamera, filter]);

  return (
    <MapFrame
      viewport={viewport}
      markers={markers}
      polylines={polylines}
      style={styles.map}>
      {trips.length > 0 && (
        <RoutesSwitch value={areRoutesShown} onChange={setAreRoutesShown} />
      )}
      {spotSheet}
    </MapFrame>
  );
};
