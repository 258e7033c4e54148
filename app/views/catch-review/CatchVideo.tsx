import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useToast} from '../../components/dialogs/ToastProvider';
import {IconButton} from '../../components/IconButton';
import {usePictureHeight} from '../../components/pictures/ZoomablePicture';
import {ProgressLine} from '../../components/ProgressLine';
import {useDevice} from '../../device/useDevice';
import {fixedColors} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  frame: {justifyContent: 'flex-end', backgroundColor: fixedColors.black},
  controls: {flexDirection: 'row', justifyContent: 'space-between'},
  button: {backgroundColor: fixedColors.scrim},
});

interface CatchVideoProps {
  uri: string;
  aspectRatio?: number;
  /** Omit it when the catch has no picture yet. */
  onShowPicture?: () => void;
}

export const CatchVideo = ({
  uri,
  aspectRatio,
  onShowPicture,
}: CatchVideoProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const {VideoPlayer} = useDevice();
  const height = usePictureHeight(aspectRatio);
  const [isPaused, setIsPaused] = useState(false);
  const [progress, setProgress] = useState(0);

  return (
    <View style={[styles.frame, {height}]}>
      <VideoPlayer
        uri={uri}
        isPaused={isPaused || !isFocused}
        onProgress={setProgress}
        onError={() =>
          showToast(intl.formatMessage(messages.playbackFailed), 'error')
        }
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        <IconButton
          icon={isPaused ? 'play-circle' : 'pause-circle'}
          color="white"
          label={intl.formatMessage(
            isPaused ? messages.playVideo : messages.pauseVideo,
          )}
          onPress={() => setIsPaused(!isPaused)}
          style={styles.button}
        />
        {onShowPicture && (
          <IconButton
            icon="picture"
            color="white"
            label={intl.formatMessage(messages.showPicture)}
            onPress={onShowPicture}
            style={styles.button}
          />
        )}
      </View>
      <ProgressLine fraction={progress} />
    </View>
  );
};
