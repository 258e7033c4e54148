import {MARKER_MODELS} from '@tailspan/core/markers/markerModels';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Section} from '../../components/forms/Section';
import {MarkerIllustration} from '../../components/illustrations/MarkerIllustration';
import {RowLabel} from '../../components/rows/RowLabel';
import {createStylesHook} from '../../helpers/theme';
import {markerMessages} from '../product-registration/markerMessages';
import {instructionMessages} from '../product-registration/messages';
import {messages} from './messages';

const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  illustration: {
    width: 96,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));

export const MarkerGuide = () => {
  const styles = useStyles();
  const intl = useIntl();
  return (
    <Section title={intl.formatMessage(messages.kinds)}>
      {MARKER_MODELS.map(model => (
        <View key={model} accessible style={styles.row}>
          <View style={styles.illustration}>
            <MarkerIllustration model={model} />
          </View>
          <RowLabel
            label={intl.formatMessage(markerMessages[model])}
            description={intl.formatMessage(instructionMessages[model])}
          />
        </View>
      ))}
    </Section>
  );
};
