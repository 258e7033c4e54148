import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {fixedColors} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {messages} from '../messages';
import {TILE_ASPECT_RATIO} from './PhotoTile';
import {useZoomGesture} from './useZoomGesture';

/** The top bar, the figures below the picture, and the footer. */
const RESERVED_HEIGHT = 370;

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: fixedColors.black},
  fill: {flex: 1},
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  zoomButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    backgroundColor: fixedColors.scrim,
  },
});

/** Returns the height of a full-width picture, limited so that the figures below it stay in view. */
export const usePictureHeight = (aspectRatio = TILE_ASPECT_RATIO): number => {
  const window = useWindowDimensions();
  return Math.min(
    window.width / aspectRatio,
    Math.max(window.height - RESERVED_HEIGHT, window.height / 3),
  );
};

interface ZoomablePictureProps {
  uri: string | null | undefined;
  accessibilityLabel: string;
  aspectRatio?: number;
  /** Draws over the picture and zooms with it. Receives the frame's size in points. */
  renderOverlay?: (frame: {width: number; height: number}) => ReactNode;
}

/** A letterboxed picture that zooms by pinch, double tap or its button. */
export const ZoomablePicture = ({
  uri,
  accessibilityLabel,
  aspectRatio,
  renderOverlay,
}: ZoomablePictureProps) => {
  const intl = useIntl();
  const [failedUri, setFailedUri] = useState<string>();
  const {width, onLayout} = useLayoutSize();
  const height = usePictureHeight(aspectRatio);
  const {gesture, transformStyle, isZoomed, toggleZoom} = useZoomGesture(
    width,
    height,
  );

  return (
    <View onLayout={onLayout} style={[styles.frame, {height}]}>
      <GestureDetector gesture={gesture}>
        {/* Not transformed, so that gesture coordinates are relative to the frame. */}
        <View collapsable={false} style={styles.fill}>
          <Animated.View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            style={[styles.content, transformStyle]}>
            {uri && uri !== failedUri ? (
              <Image
                source={{uri}}
                resizeMode="contain"
                resizeMethod="scale"
                onError={() => setFailedUri(uri)}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon name="picture" color="figure" size={40} />
            )}
            {width > 0 && renderOverlay?.({width, height})}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        color="white"
        label={intl.formatMessage(
          isZoomed ? messages.zoomOut : messages.zoomIn,
        )}
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </View>
  );
};
