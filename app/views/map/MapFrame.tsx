import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../../device/mapView';
import {useDevice} from '../../device/useDevice';
import {
  CORNER_RADIUS,
  createStylesHook,
  MIN_TARGET_SIZE,
  useIsDarkTheme,
} from '../../helpers/theme';
import {messages} from './messages';
import type {MapViewport} from './useMapViewport';

export const MAP_CONTROL_MARGIN = 8;

const MIN_HEIGHT_FOR_CONTROL_COLUMN =
  3 * MIN_TARGET_SIZE + 2 * MAP_CONTROL_MARGIN;

const useStyles = createStylesHook(colors => ({
  frame: {overflow: 'hidden', backgroundColor: colors.surface},
  inert: {pointerEvents: 'none'},
  controls: {
    position: 'absolute',
    top: MAP_CONTROL_MARGIN,
    right: MAP_CONTROL_MARGIN,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  controlRow: {flexDirection: 'row'},
}));

interface MapFrameProps
  extends PropsWithChildren, Pick<MapViewProps, 'markers' | 'onPress'> {
  viewport: MapViewport;
  polylines?: MapViewProps['polylines'];
  isInteractive?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The device's map, with buttons for what its gestures do. Children are drawn over it. */
export const MapFrame = ({
  viewport,
  markers,
  polylines = [],
  onPress,
  isInteractive = true,
  style,
  children,
}: MapFrameProps) => {
  const {MapView} = useDevice();
  const styles = useStyles();
  const intl = useIntl();
  const isDark = useIsDarkTheme();
  const {zoom} = viewport.camera;

  return (
    <View
      style={[styles.frame, !isInteractive && styles.inert, style]}
      onLayout={viewport.onLayout}>
      {viewport.size.width > 0 && (
        <MapView
          targetCamera={viewport.targetCamera}
          markers={markers}
          polylines={polylines}
          isDark={isDark}
          onCameraChange={viewport.onCameraChange}
          onPress={onPress}
        />
      )}
      {isInteractive && (
        <View
          style={[
            styles.controls,
            viewport.size.height < MIN_HEIGHT_FOR_CONTROL_COLUMN &&
              styles.controlRow,
          ]}>
          <IconButton
            icon="plus"
            label={intl.formatMessage(messages.zoomIn)}
            disabled={zoom >= MAX_MAP_ZOOM}
            onPress={() => viewport.moveCamera({zoom: zoom + 1})}
          />
          <IconButton
            icon="minus"
            label={intl.formatMessage(messages.zoomOut)}
            disabled={zoom <= MIN_MAP_ZOOM}
            onPress={() => viewport.moveCamera({zoom: zoom - 1})}
          />
          <IconButton
            icon="expand"
            label={intl.formatMessage(messages.refit)}
            onPress={viewport.refitCamera}
          />
        </View>
      )}
      {children}
    </View>
  );
};
