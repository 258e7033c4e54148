import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import type {CameraMode} from '../../device/camera';
import type {PermissionStatus} from '../../device/permissions';
import {useDevice} from '../../device/useDevice';
import {fixedColors, PAGE_MARGIN} from '../../helpers/theme';
import {useIsScreenVisible} from '../../helpers/useIsScreenVisible';
import {useAppNavigation} from '../../navigation/hooks';
import {ActiveMarker} from './ActiveMarker';
import {CaptureBar} from './CaptureBar';
import {Countdown} from './Countdown';
import {Level} from './Level';
import {messages} from './messages';
import {ModeSwitch} from './ModeSwitch';
import {OutlineGuide} from './OutlineGuide';
import {Shutter} from './Shutter';
import {useActiveProduct} from './useActiveProduct';
import {useCapture} from './useCapture';

const styles = StyleSheet.create({
  camera: {...StyleSheet.absoluteFill, justifyContent: 'center'},
  // Clipped, so that large text cannot push the shutter off the screen.
  notices: {flex: 1, overflow: 'hidden', pointerEvents: 'box-none'},
  hints: {
    pointerEvents: 'none',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    padding: 8,
  },
  controls: {alignItems: 'center', gap: 12, backgroundColor: fixedColors.scrim},
  shutterRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
  },
  shutterSide: {flex: 1},
});

interface ViewfinderProps {
  locationPermission: PermissionStatus | undefined;
  onCameraError: () => void;
}

export const Viewfinder = ({
  locationPermission,
  onCameraError,
}: ViewfinderProps) => {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const {CameraView, location} = useDevice();
  const product = useActiveProduct();
  const [mode, setMode] = useState<CameraMode>('photo');
  const [isCameraReady, setIsCameraReady] = useState(false);

  const isActive = useIsScreenVisible();
  const isLocationGranted = locationPermission === 'granted';
  const {cameraRef, phase, errorMessage, pressShutter} = useCapture({
    mode,
    productId: product?.id ?? null,
    isLocationGranted,
  });

  // An open watch starts the GPS receiver, so that a fix is ready at the shutter.
  useEffect(() => {
    if (isActive && isLocationGranted) {
      return location.watchFixes(() => {});
    }
  }, [isActive, isLocationGranted, location]);

  return (
    <>
      <View style={styles.camera}>
        <CameraView
          ref={cameraRef}
          mode={mode}
          isActive={isActive}
          onReady={() => setIsCameraReady(true)}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
        <OutlineGuide markerType={product?.type ?? 'ball'} />
      </View>
      <CaptureBar canClose={phase === 'idle'}>
        {product && phase === 'idle' && <ActiveMarker product={product} />}
      </CaptureBar>
      <View style={styles.notices}>
        {product === null && phase === 'idle' && (
          <Banner
            tone="warning"
            message={intl.formatMessage(messages.noMarker)}
            action={{
              label: intl.formatMessage(messages.register),
              onPress: () => navigation.navigate('ProductRegistration'),
            }}
          />
        )}
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <View style={styles.hints}>
          {locationPermission && !isLocationGranted && (
            <View>
              <Chip
                icon="environment"
                label={intl.formatMessage(messages.locationOff)}
              />
            </View>
          )}
          <View>
            <Chip label={intl.formatMessage(messages.guide)} />
          </View>
        </View>
      </View>
      <View
        style={[styles.controls, {paddingBottom: insets.bottom + PAGE_MARGIN}]}>
        {phase === 'recording' ? (
          <Countdown />
        ) : (
          <ModeSwitch
            mode={mode}
            onChange={setMode}
            disabled={phase === 'storing'}
          />
        )}
        <View style={styles.shutterRow}>
          <View style={styles.shutterSide}>
            <Level />
          </View>
          <Shutter
            mode={mode}
            phase={phase}
            isCameraReady={isCameraReady}
            onPress={pressShutter}
          />
          <View style={styles.shutterSide} />
        </View>
      </View>
    </>
  );
};
