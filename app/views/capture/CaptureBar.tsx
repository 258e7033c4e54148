import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {fixedColors} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';

const BAR_PADDING = 4;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: BAR_PADDING,
    backgroundColor: fixedColors.scrim,
  },
});

interface CaptureBarProps {
  canClose?: boolean;
  children?: ReactNode;
}

export const CaptureBar = ({canClose = true, children}: CaptureBarProps) => {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.bar, {paddingTop: insets.top + BAR_PADDING}]}>
      <IconButton
        icon="close"
        color="white"
        label={intl.formatMessage(commonMessages.close)}
        disabled={!canClose}
        onPress={navigation.goBack}
      />
      {children}
    </View>
  );
};
