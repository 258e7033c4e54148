import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Section} from '../../components/forms/Section';
import {Screen} from '../../components/Screen';
import {messages} from './messages';

const SECTIONS = [
  {title: messages.storedTitle, text: messages.storedText},
  {title: messages.permissionsTitle, text: messages.permissionsText},
  {title: messages.anglersTitle, text: messages.anglersText},
  {title: messages.scienceTitle, text: messages.scienceText},
  {title: messages.servicesTitle, text: messages.servicesText},
  {title: messages.securityTitle, text: messages.securityText},
  {title: messages.controlTitle, text: messages.controlText},
  {title: messages.contactTitle, text: messages.contactText},
];

export const PrivacyPolicy = () => {
  const intl = useIntl();
  return (
    <Screen>
      <Banner icon="lock" message={intl.formatMessage(messages.summary)} />
      {SECTIONS.map(({title, text}) => (
        <Section
          key={title.id}
          title={intl.formatMessage(title)}
          description={intl.formatMessage(text)}
        />
      ))}
    </Screen>
  );
};
