import {
  productFormSchema,
  type ProductForm,
} from '@tailspan/core/products/product';
import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useToast} from '../../components/dialogs/ToastProvider';
import {ChoiceSquares} from '../../components/forms/ChoiceSquares';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {MarkerIllustration} from '../../components/illustrations/MarkerIllustration';
import {Screen} from '../../components/Screen';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAccountContext} from '../../session/hooks';
import {setActiveSerial} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import {registerProduct} from '../../sync/products/registerProduct';
import {HowToGuide} from './HowToGuide';
import {messages, serialErrorMessages} from './messages';
import {NewMarkerSheet} from './NewMarkerSheet';

const INITIAL_VALUES: ProductForm = {type: 'ball', serial: ''};

interface RegistrationFormProps {
  onRegistered: () => void;
  onSkip?: () => void;
}

export const RegistrationForm = ({
  onRegistered,
  onSkip,
}: RegistrationFormProps) => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const context = useAccountContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: productFormSchema,
    validateOnBlur: false,
    onSubmit: ({serial}): Promise<void> => registerSerial(serial),
  });
  const disableDiscardGuard = useDiscardGuard(form.values.serial !== '');

  const [registerSerial, isRegistering] = useAsyncAction(
    async (serial: string) => {
      const product = await registerProduct(context, serial);
      dispatch(setActiveSerial(product.serial));
      setIsSheetOpen(false);
      showToast(intl.formatMessage(messages.registered));
      disableDiscardGuard();
      onRegistered();
    },
  );

  const footer = (
    <ButtonRow>
      {onSkip && (
        <Button
          variant="secondary"
          label={intl.formatMessage(messages.skip)}
          onPress={onSkip}
        />
      )}
      <Button
        label={intl.formatMessage(messages.register)}
        loading={isRegistering}
        onPress={form.submitForm}
      />
    </ButtonRow>
  );

  return (
    <FormikProvider value={form}>
      <Screen footer={footer}>
        <Section
          title={intl.formatMessage(messages.markerTitle)}
          description={intl.formatMessage(messages.markerDescription)}>
          <ChoiceSquares
            label={intl.formatMessage(messages.markerTitle)}
            choices={[
              {
                value: 'ball',
                label: intl.formatMessage(messages.ball),
                illustration: <MarkerIllustration model="ball40" height={32} />,
              },
              {
                value: 'bar',
                label: intl.formatMessage(messages.bar),
                illustration: <MarkerIllustration model="bar" height={32} />,
              },
            ]}
            value={form.values.type}
            onChange={type => form.setFieldValue('type', type)}
          />
          <TextField
            name="serial"
            label={intl.formatMessage(messages.serial)}
            hint={intl.formatMessage(messages.serialHint)}
            errorMessages={serialErrorMessages}
            required
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
          <Button
            variant="text"
            label={intl.formatMessage(messages.noMarker)}
            onPress={() => setIsSheetOpen(true)}
          />
        </Section>
        <HowToGuide />
      </Screen>
      {isSheetOpen && (
        <NewMarkerSheet
          onRegister={registerSerial}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormikProvider>
  );
};
