import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Dialog} from '../../components/dialogs/Dialog';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TARGET_SIZE} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

const styles = StyleSheet.create({
  badge: {minHeight: MIN_TARGET_SIZE, gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
});

export const VerifiedBadge = () => {
  const intl = useIntl();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = intl.formatMessage(messages.verified);
  const closeDialog = () => setIsDialogOpen(false);

  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)} style={styles.badge}>
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.verifiedCaption)}
        </Text>
        <View style={styles.row}>
          <Chip tone="verified" icon="safety-certificate" label={label} />
          <Icon name="info-circle" color="secondaryText" size={18} />
        </View>
      </Touchable>
      {isDialogOpen && (
        <Dialog
          title={label}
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
