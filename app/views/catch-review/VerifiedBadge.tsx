import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Dialog} from '../../components/dialogs/Dialog';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {MIN_TARGET_SIZE} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

const styles = StyleSheet.create({
  badge: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 4,
  },
});

export const VerifiedBadge = () => {
  const intl = useIntl();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = intl.formatMessage(messages.verified);
  const closeDialog = () => setIsDialogOpen(false);

  return (
    <>
      <Touchable
        aria-label={intl.formatMessage(messages.verifiedTitle)}
        onPress={() => setIsDialogOpen(true)}
        style={styles.badge}>
        <View>
          <Chip tone="verified" icon="safety-certificate" label={label} />
        </View>
        <Icon name="info-circle" color="secondaryText" size={18} />
      </Touchable>
      {isDialogOpen && (
        <Dialog
          title={intl.formatMessage(messages.verifiedTitle)}
          message={intl.formatMessage(messages.verifiedExplanation)}
          onClose={closeDialog}>
          <Button
            label={intl.formatMessage(commonMessages.close)}
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
};
