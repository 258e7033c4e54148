import {formatRecoveryCode} from '@tailspan/core/science/withdrawalToken';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createStylesHook} from '../../helpers/theme';

const useStyles = createStylesHook(colors => ({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    padding: 16,
    backgroundColor: colors.surface,
  },
  group: {flexGrow: 1, minWidth: '33%', letterSpacing: 2},
}));

interface RecoveryCodeTextProps {
  token: string;
}

export const RecoveryCodeText = ({token}: RecoveryCodeTextProps) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={[...token].join(' ')}
      testID="recovery-code"
      style={styles.code}>
      {formatRecoveryCode(token)
        .split('-')
        .map((group, index) => (
          <Text key={index} variant="heading" centered style={styles.group}>
            {group}
          </Text>
        ))}
    </View>
  );
};
