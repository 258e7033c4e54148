import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {type PropsWithChildren, useMemo} from 'react';
import {useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import type {CatchSummary} from '../../database/catches/localCatch';
import type {MapMarker} from '../../device/mapView';
import {useColors} from '../../helpers/theme';
import {MapFrame} from '../map/MapFrame';
import {RoutePointIcon, type RoutePointKind} from '../map/MarkerIcons';
import {createPolylines} from '../map/routeLines';
import {useCatchMarkers} from '../map/useCatchMarkers';
import {useMapViewport} from '../map/useMapViewport';
import {messages} from './messages';

const ROUTE_POINT_LABELS = {
  start: messages.routeStart,
  current: messages.currentPosition,
  end: messages.routeEnd,
};

interface TripMapProps extends PropsWithChildren {
  /** Must be memoized. */
  segments: Coordinates[][];
  catches: CatchSummary[];
  /** Replaces the marker at the end of the route. */
  currentPosition?: Coordinates | null;
  style: StyleProp<ViewStyle>;
}

export const TripMap = ({
  segments,
  catches,
  currentPosition,
  style,
  children,
}: TripMapProps) => {
  const intl = useIntl();
  const colors = useColors();
  const positionWithoutRoute = segments.length === 0 ? currentPosition : null;
  const viewport = useMapViewport(
    useMemo(
      () => (positionWithoutRoute ? [positionWithoutRoute] : segments.flat()),
      [segments, positionWithoutRoute],
    ),
  );
  const {markers, spotSheet} = useCatchMarkers(catches, viewport);

  const createMarkers = (
    kind: RoutePointKind,
    coordinates?: Coordinates,
  ): MapMarker[] =>
    coordinates
      ? [
          {
            id: kind,
            coordinates,
            icon: <RoutePointIcon kind={kind} />,
            anchor: 'center',
            accessibilityLabel: intl.formatMessage(ROUTE_POINT_LABELS[kind]),
          },
        ]
      : [];

  return (
    <MapFrame
      viewport={viewport}
      markers={[
        ...createMarkers('start', segments[0]?.[0]),
        ...(currentPosition
          ? createMarkers('current', currentPosition)
          : createMarkers('end', segments.at(-1)?.at(-1))),
        ...markers,
      ]}
      polylines={createPolylines('route', segments, colors.accent)}
      style={style}>
      {children}
      {spotSheet}
    </MapFrame>
  );
};
