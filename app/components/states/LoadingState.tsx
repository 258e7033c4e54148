import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {Text} from '../Text';

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 32,
  },
});

interface LoadingStateProps {
  message?: string;
}

export const LoadingState = ({message}: LoadingStateProps) => {
  const intl = useIntl();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={intl.formatMessage(commonMessages.loading)}
      />
      {message ? (
        <Text color="secondaryText" centered>
          {message}
        </Text>
      ) : null}
    </View>
  );
};
