import type {Product} from '@tailspan/core/products/product';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {setActiveSerial} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import {markerMessages} from '../product-registration/markerMessages';
import {messages as registrationMessages} from '../product-registration/messages';
import {useShareBarPdf} from '../product-registration/useShareBarPdf';
import {messages} from './messages';

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
});

interface ProductActionsProps {
  product: Product;
  isActive: boolean;
}

export const ProductActions = ({
  product: {model, serial},
  isActive,
}: ProductActionsProps) => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const [sharePdf, isSharing] = useShareBarPdf();
  const name = intl.formatMessage(markerMessages[model]);

  return (
    <View style={styles.actions}>
      {model === 'bar' && (
        <IconButton
          icon="printer"
          label={intl.formatMessage(registrationMessages.sharePdf)}
          disabled={isSharing}
          onPress={() => sharePdf(serial)}
        />
      )}
      {isActive ? (
        <View>
          <Chip tone="verified" label={intl.formatMessage(messages.active)} />
        </View>
      ) : (
        <Button
          variant="text"
          label={intl.formatMessage(messages.use)}
          accessibilityLabel={intl.formatMessage(messages.useMarker, {
            name,
            serial,
          })}
          onPress={() => dispatch(setActiveSerial(serial))}
        />
      )}
    </View>
  );
};
