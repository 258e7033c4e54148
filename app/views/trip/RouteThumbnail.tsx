import type {Coordinates} from '@tailspan/core/trips/coordinates';
import type {Trip} from '@tailspan/core/trips/trip';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {createStylesHook, useColors} from '../../helpers/theme';
import {projectToWorld} from '../map/mercator';
import {getTripRoute, type TripRoute} from '../map/routeLines';

const THUMBNAIL_SIZE = 64;
const ROUTE_SIZE = 48;

const useStyles = createStylesHook(colors => ({
  square: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));

/** Returns null for a route that never leaves one position. */
const createPathData = ({segments, bounds}: TripRoute): string | null => {
  const extent = Math.max(bounds.width, bounds.height);
  const scaleOffset = (offset: number) =>
    (THUMBNAIL_SIZE / 2 + (offset / extent) * ROUTE_SIZE).toFixed(1);
  const formatPoint = (coordinates: Coordinates) => {
    const {x, y} = projectToWorld(coordinates);
    const xOffset = x - bounds.center.x;
    // Subtracting the rounded offset wraps it across the antimeridian.
    return `${scaleOffset(xOffset - Math.round(xOffset))} ${scaleOffset(y - bounds.center.y)}`;
  };
  return extent > 0
    ? segments.map(segment => `M${segment.map(formatPoint).join('L')}`).join('')
    : null;
};

interface RouteThumbnailProps {
  trip: Trip;
}

export const RouteThumbnail = memo(({trip}: RouteThumbnailProps) => {
  const styles = useStyles();
  const colors = useColors();
  const pathData = trip.route.length > 0 && createPathData(getTripRoute(trip));
  return (
    <View aria-hidden style={styles.square}>
      {pathData ? (
        <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
          <Path
            d={pathData}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="compass" color="accent" />
      )}
    </View>
  );
});
