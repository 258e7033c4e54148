import {MAX_CAPTION_LENGTH} from '@tailspan/core/posts/post';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {TextField} from '../../components/forms/TextField';
import {RowLabel} from '../../components/rows/RowLabel';
import {useAnglerCount} from '../follows/useAnglerCount';
import {messages} from './messages';

const styles = StyleSheet.create({
  section: {gap: 12},
  audience: {flexDirection: 'row', alignItems: 'center', gap: 12},
});

/** The caption, followed by who is going to read it. */
export const CaptionSection = () => {
  const intl = useIntl();
  const count = useAnglerCount('followers');

  return (
    <View style={styles.section}>
      <TextField
        name="caption"
        label={intl.formatMessage(messages.caption)}
        placeholder={intl.formatMessage(messages.captionPlaceholder)}
        multiline
        maxLength={MAX_CAPTION_LENGTH}
      />
      <View accessible style={styles.audience}>
        <RowLabel
          icon="lock"
          label={intl.formatMessage(messages.audience, {count})}
          description={intl.formatMessage(messages.privacy)}
        />
      </View>
    </View>
  );
};
