import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/Touchable';
import type {CameraMode} from '../../device/camera';
import {fixedColors} from '../../helpers/theme';
import {messages} from './messages';
import type {CapturePhase} from './useCapture';

const styles = StyleSheet.create({
  ring: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 48,
    borderWidth: 4,
    borderColor: fixedColors.white,
  },
  takePhoto: {
    width: 78,
    height: 78,
    borderRadius: 39,
    backgroundColor: fixedColors.white,
  },
  startRecording: {
    width: 78,
    height: 78,
    borderRadius: 39,
    backgroundColor: fixedColors.recording,
  },
  stopRecording: {
    width: 40,
    height: 40,
    borderRadius: 4,
    backgroundColor: fixedColors.recording,
  },
});

interface ShutterProps {
  mode: CameraMode;
  phase: CapturePhase;
  isCameraReady: boolean;
  onPress: () => void;
}

export const Shutter = ({
  mode,
  phase,
  isCameraReady,
  onPress,
}: ShutterProps) => {
  const intl = useIntl();
  const videoAction =
    phase === 'recording' ? 'stopRecording' : 'startRecording';
  const action = mode === 'photo' ? 'takePhoto' : videoAction;
  const isStoring = phase === 'storing';

  return (
    <Touchable
      aria-label={intl.formatMessage(messages[action])}
      disabled={!isCameraReady || isStoring}
      hitSlop={8}
      onPress={onPress}
      style={styles.ring}>
      {isStoring ? (
        <ActivityIndicator size="large" color={fixedColors.white} />
      ) : (
        <View style={styles[action]} />
      )}
    </Touchable>
  );
};
