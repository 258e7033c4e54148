import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MeasuredFish} from '../../components/illustrations/MeasuredFish';
import {Text} from '../../components/Text';
import {fixedColors} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 24,
    backgroundColor: fixedColors.black,
  },
  name: {marginTop: 20},
});

export const SignInHeader = () => {
  const intl = useIntl();
  const {width} = useWindowDimensions();
  return (
    <View style={styles.header}>
      <MeasuredFish
        width={Math.min(width * 0.64, 320)}
        fishColor="accentOnBlack"
        rulerColor="white"
        backgroundColor="black"
      />
      <Text variant="figure" color="white" role="heading" style={styles.name}>
        {intl.formatMessage(messages.appName)}
      </Text>
      <Text color="white" centered>
        {intl.formatMessage(messages.tagline)}
      </Text>
    </View>
  );
};
