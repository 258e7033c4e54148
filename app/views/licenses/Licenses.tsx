import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import licenses from '../../assets/licenses.json';
import {Sheet} from '../../components/dialogs/Sheet';
import {MenuRow} from '../../components/rows/MenuRow';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {messages} from './messages';
import type {PackageLicense} from './packageLicense';

export const Licenses = () => {
  const intl = useIntl();
  const bottomPadding = useBottomPadding();
  const [openEntry, setOpenEntry] = useState<PackageLicense | null>(null);

  return (
    <Screen scrollable={false}>
      <FlatList<PackageLicense>
        data={licenses}
        keyExtractor={({name}) => name}
        contentContainerStyle={bottomPadding}
        renderItem={({item}) => (
          <MenuRow
            label={item.name}
            description={item.license}
            onPress={() => setOpenEntry(item)}
          />
        )}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <Text variant="caption" selectable>
            {openEntry.text ||
              intl.formatMessage(messages.noText, {license: openEntry.license})}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
};
