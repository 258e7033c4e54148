import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../components/IconButton';
import {useIsTabScreen} from '../helpers/useBottomPadding';
import {useAppNavigation} from './hooks';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});

/** The right side of the top bar. On a tab it ends with the Settings gear. */
export const TopBarActions = ({children}: PropsWithChildren) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <View style={styles.row}>
      {children}
      {isTabScreen && (
        <IconButton
          icon="setting"
          color="white"
          label={intl.formatMessage(messages.settings)}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
};
