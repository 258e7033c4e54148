import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {MeasuredFish} from '../../components/illustrations/MeasuredFish';
import {MenuRow} from '../../components/rows/MenuRow';
import {RowGroup} from '../../components/rows/RowGroup';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../navigation/hooks';
import appPackage from '../../package.json';
import {messages as licenseMessages} from '../licenses/messages';
import {messages as policyMessages} from '../privacy-policy/messages';
import {messages as signInMessages} from '../sign-in/messages';
import {Credits} from './Credits';
import {messages} from './messages';

const styles = StyleSheet.create({
  header: {alignItems: 'center', paddingTop: 8},
  name: {marginTop: 12},
});

export const About = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();

  return (
    <Screen>
      <View style={styles.header}>
        <MeasuredFish width={160} />
        <Text variant="heading" role="heading" style={styles.name}>
          {intl.formatMessage(signInMessages.appName)}
        </Text>
        <Text color="secondaryText">
          {intl.formatMessage(messages.version, {version: appPackage.version})}
        </Text>
      </View>
      <RowGroup>
        <MenuRow
          icon="safety"
          label={intl.formatMessage(policyMessages.title)}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <MenuRow
          icon="code"
          label={intl.formatMessage(licenseMessages.title)}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
      <Credits />
    </Screen>
  );
};
