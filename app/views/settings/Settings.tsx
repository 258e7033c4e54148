import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {MenuRow} from '../../components/rows/MenuRow';
import {RowGroup} from '../../components/rows/RowGroup';
import {Screen} from '../../components/Screen';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccount} from '../../session/queryHooks';
import {messages as aboutMessages} from '../about/messages';
import {messages as deletionMessages} from '../delete-account/messages';
import {messages as exportMessages} from '../export-data/messages';
import {messages as productMessages} from '../manage-products/messages';
import {messages as profileMessages} from '../profile/messages';
import {messages as methodMessages} from '../sign-in-methods/messages';
import {messages as unitMessages, unitSystemMessages} from '../units/messages';
import {LanguageRow} from './LanguageRow';
import {messages} from './messages';
import {RefusedEditBanner} from './RefusedEditBanner';
import {SignOutButtons} from './SignOutButtons';
import {ThemeRow} from './ThemeRow';

export const Settings = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const unitSystem = useUnitSystem();
  const {data: account} = useAccount();

  return (
    <Screen>
      <RefusedEditBanner />
      <Section title={intl.formatMessage(messages.account)}>
        <RowGroup>
          <MenuRow
            icon="user"
            label={intl.formatMessage(profileMessages.title)}
            value={
              account?.displayName === null
                ? intl.formatMessage(messages.addName)
                : account?.displayName
            }
            onPress={() => navigation.navigate('Profile')}
          />
          <MenuRow
            icon="lock"
            label={intl.formatMessage(methodMessages.title)}
            description={account?.emails[0]}
            onPress={() => navigation.navigate('SignInMethods')}
          />
          <MenuRow
            icon="aim"
            label={intl.formatMessage(productMessages.title)}
            onPress={() => navigation.navigate('ManageProducts')}
          />
        </RowGroup>
      </Section>
      <Section title={intl.formatMessage(messages.preferences)}>
        <RowGroup>
          <MenuRow
            icon="column-width"
            label={intl.formatMessage(unitMessages.title)}
            value={intl.formatMessage(unitSystemMessages[unitSystem])}
            onPress={() => navigation.navigate('Units')}
          />
          <ThemeRow />
          <LanguageRow />
        </RowGroup>
      </Section>
      <Section title={intl.formatMessage(messages.yourData)}>
        <RowGroup>
          <MenuRow
            icon="experiment"
            label={intl.formatMessage(messages.dataSharing)}
            onPress={() => navigation.navigate('DataSharing')}
          />
          <MenuRow
            icon="export"
            label={intl.formatMessage(exportMessages.title)}
            onPress={() => navigation.navigate('ExportData')}
          />
          <MenuRow
            icon="delete"
            color="danger"
            label={intl.formatMessage(deletionMessages.title)}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <MenuRow
          icon="info-circle"
          label={intl.formatMessage(aboutMessages.title)}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <SignOutButtons />
    </Screen>
  );
};
