import {
  MARKER_MODELS,
  type MarkerModel,
} from '@tailspan/core/markers/markerModels';
import {generateSerial} from '@tailspan/core/products/serial';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/dialogs/Sheet';
import {Figure} from '../../components/Figure';
import {ChoiceSquares} from '../../components/forms/ChoiceSquares';
import {MarkerIllustration} from '../../components/illustrations/MarkerIllustration';
import {Text} from '../../components/Text';
import {markerMessages} from './markerMessages';
import {instructionMessages, messages} from './messages';
import {useShareBarPdf} from './useShareBarPdf';

const generateSerials = (): Record<MarkerModel, string> => ({
  bar: generateSerial('bar'),
  ball40: generateSerial('ball40'),
  ball67: generateSerial('ball67'),
});

interface NewMarkerSheetProps {
  onRegister: (serial: string) => void;
  onClose: () => void;
}

/** Issues a serial for a marker that the angler prints or already owns. */
export const NewMarkerSheet = ({onRegister, onClose}: NewMarkerSheetProps) => {
  const intl = useIntl();
  const [serials] = useState(generateSerials);
  const [model, setModel] = useState<MarkerModel>('bar');
  const [sharePdf, isSharing] = useShareBarPdf();

  const choices = MARKER_MODELS.map(value => ({
    value,
    label: intl.formatMessage(markerMessages[value]),
    illustration: <MarkerIllustration model={value} />,
  }));

  const footer = (
    <>
      {model === 'bar' && (
        <Button
          variant="secondary"
          icon="printer"
          label={intl.formatMessage(messages.sharePdf)}
          loading={isSharing}
          onPress={() => sharePdf(serials.bar)}
        />
      )}
      <Button
        label={intl.formatMessage(messages.useMarker)}
        onPress={() => onRegister(serials[model])}
      />
    </>
  );

  return (
    <Sheet
      title={intl.formatMessage(messages.newMarkerTitle)}
      onClose={onClose}
      footer={footer}>
      <ChoiceSquares
        label={intl.formatMessage(messages.newMarkerTitle)}
        choices={choices}
        value={model}
        onChange={setModel}
      />
      <Text>{intl.formatMessage(instructionMessages[model])}</Text>
      <Figure
        label={intl.formatMessage(messages.issuedSerial)}
        value={serials[model]}
        testID="issued-serial"
      />
    </Sheet>
  );
};
