import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {FormikProvider, useFormik} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Chip} from '../../components/Chip';
import {useToast} from '../../components/dialogs/ToastProvider';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Screen} from '../../components/Screen';
import {useDevice} from '../../device/useDevice';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {setCatchLocation} from '../../sync/catches/editCatch';
import {fitCamera, isInView} from '../map/cameraGeometry';
import {MAP_CONTROL_MARGIN, MapFrame} from '../map/MapFrame';
import {useMapViewport} from '../map/useMapViewport';
import {
  coordinateTextSchema,
  formatCoordinates,
  parseCoordinates,
} from './coordinateForm';
import {createPinMarker} from './createPinMarker';
import {errorMessages, messages} from './messages';

// The numeric keypad of iOS has no minus sign.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const FIELD_LABELS = {lat: messages.latitude, lon: messages.longitude};

const styles = StyleSheet.create({
  map: {flexGrow: 1, minHeight: 96},
  hint: {
    position: 'absolute',
    top: MAP_CONTROL_MARGIN,
    left: MAP_CONTROL_MARGIN,
    maxWidth: '52%',
    pointerEvents: 'none',
  },
  fields: {flexDirection: 'row', gap: PAGE_MARGIN, padding: PAGE_MARGIN},
  field: {flex: 1},
});

interface PinFormProps {
  catchId: string;
  savedPin: Coordinates | null;
  /** Where the map opens when there is no savedPin. */
  fallbackCenter?: Coordinates;
}

export const PinForm = ({catchId, savedPin, fallbackCenter}: PinFormProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const context = useAccountContext();
  const {location, permissions} = useDevice();
  const initialCenter = savedPin ?? fallbackCenter;
  const [initialCoordinates] = useState(initialCenter ? [initialCenter] : []);
  const viewport = useMapViewport(initialCoordinates);

  const form = useFormik({
    initialValues: savedPin ? formatCoordinates(savedPin) : {lat: '', lon: ''},
    validationSchema: coordinateTextSchema,
    onSubmit: (): Promise<void> => savePin(),
  });
  const pin = parseCoordinates(form.values);
  const disableDiscardGuard = useDiscardGuard(form.dirty);

  const [savePin, isSaving] = useAsyncAction(async () => {
    if (pin && form.dirty) {
      await setCatchLocation(context, catchId, pin);
    }
    disableDiscardGuard();
    navigation.goBack();
  });

  const [pinCurrentPosition, isLocating] = useAsyncAction(async () => {
    const isGranted =
      (await permissions.requestPermission('location')) === 'granted';
    const fix = isGranted && (await location.getCurrentFix());
    if (fix) {
      await form.setValues(formatCoordinates(fix));
      viewport.moveCamera(fitCamera([fix], viewport.size));
    } else {
      showToast(
        intl.formatMessage(
          isGranted ? messages.noFix : messages.locationDenied,
        ),
        'error',
      );
    }
  });

  const revealPin = useEffectEvent(() => {
    if (pin && form.dirty && !isInView(pin, viewport.camera, viewport.size)) {
      viewport.moveCamera(fitCamera([pin], viewport.size));
    }
  });
  useEffect(() => revealPin(), [form.values]);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="aim"
        label={intl.formatMessage(messages.locate)}
        loading={isLocating}
        onPress={pinCurrentPosition}
      />
      <Button
        label={intl.formatMessage(commonMessages.save)}
        loading={isSaving}
        onPress={form.submitForm}
      />
    </ButtonRow>
  );

  return (
    <FormikProvider value={form}>
      <Screen padded={false} footer={footer}>
        <MapFrame
          viewport={viewport}
          markers={pin ? [createPinMarker(pin, intl)] : []}
          onPress={coordinates =>
            form.setValues(formatCoordinates(coordinates))
          }
          style={styles.map}>
          <View style={styles.hint}>
            <Chip label={intl.formatMessage(messages.hint)} />
          </View>
        </MapFrame>
        <View style={styles.fields}>
          {Object.entries(FIELD_LABELS).map(([name, label]) => (
            <View key={name} style={styles.field}>
              <TextField
                name={name}
                label={intl.formatMessage(label)}
                keyboardType={KEYBOARD_TYPE}
                autoCorrect={false}
                errorMessages={errorMessages}
              />
            </View>
          ))}
        </View>
      </Screen>
    </FormikProvider>
  );
};
