import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ZoomablePicture} from '../../components/pictures/ZoomablePicture';
import {fixedColors, MIN_TARGET_SIZE} from '../../helpers/theme';
import {useFileUri} from '../../helpers/useFileUri';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import type {CatchProps} from './CatchLoader';
import {MeasurementOverlay} from './MeasurementOverlay';
import {messages} from './messages';
import type {FrameSize} from './overlayLayout';

const styles = StyleSheet.create({
  overlayButton: {
    position: 'absolute',
    right: MIN_TARGET_SIZE,
    bottom: 0,
    backgroundColor: fixedColors.scrim,
  },
});

interface CatchPictureProps extends CatchProps {
  aspectRatio?: number;
}

export const CatchPicture = ({fish, aspectRatio}: CatchPictureProps) => {
  const intl = useIntl();
  const {formatLength, formatTolerance} = useUnitFormat();
  const uri = useFileUri(fish.pictureFileName ?? fish.thumbnailFileName);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const {overlayGeometry, lengthMm, toleranceMm, girthMm} = fish;

  const renderOverlay = (frame: FrameSize) =>
    overlayGeometry &&
    lengthMm !== null &&
    toleranceMm !== null &&
    girthMm !== null && (
      <MeasurementOverlay
        geometry={overlayGeometry}
        frame={frame}
        lengthLabel={`${formatLength(lengthMm)} ${formatTolerance(toleranceMm)}`}
        girthLabel={intl.formatMessage(messages.girthLabel, {
          girth: formatLength(girthMm),
        })}
      />
    );

  return (
    <View>
      <ZoomablePicture
        uri={uri}
        accessibilityLabel={intl.formatMessage(messages.picture)}
        aspectRatio={aspectRatio}
        renderOverlay={isOverlayVisible ? renderOverlay : undefined}
      />
      {overlayGeometry && (
        <IconButton
          icon={isOverlayVisible ? 'eye-invisible' : 'eye'}
          color="white"
          label={intl.formatMessage(
            isOverlayVisible ? messages.hideLines : messages.showLines,
          )}
          onPress={() => setIsOverlayVisible(!isOverlayVisible)}
          style={styles.overlayButton}
        />
      )}
    </View>
  );
};
