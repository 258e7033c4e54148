import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {useDevice} from '../../device/useDevice';
import {fixedColors} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {CaptureBar} from './CaptureBar';
import {messages} from './messages';
import {useCapturePermissions} from './useCapturePermissions';
import {Viewfinder} from './Viewfinder';

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: fixedColors.black},
});

export const Capture = () => {
  const intl = useIntl();
  const {permissions} = useDevice();
  const {camera, location} = useCapturePermissions();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraDenied = camera === 'denied' || camera === 'blocked';

  if (camera === 'granted' && !hasCameraFailed) {
    return (
      <View style={styles.screen}>
        <Viewfinder
          locationPermission={location}
          onCameraError={() => setHasCameraFailed(true)}
        />
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <CaptureBar />
      {isCameraDenied && (
        <Screen padded={false}>
          <EmptyState
            icon="camera"
            title={intl.formatMessage(messages.cameraDeniedTitle)}
            message={intl.formatMessage(messages.cameraDeniedMessage)}
            action={{
              label: intl.formatMessage(commonMessages.openSettings),
              onPress: permissions.openSettings,
            }}
          />
        </Screen>
      )}
      {camera === 'granted' && (
        <Screen padded={false}>
          <ErrorState
            title={intl.formatMessage(messages.cameraFailedTitle)}
            message={intl.formatMessage(messages.cameraFailedMessage)}
            onRetry={() => setHasCameraFailed(false)}
          />
        </Screen>
      )}
    </View>
  );
};
