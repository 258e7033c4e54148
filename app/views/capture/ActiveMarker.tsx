import type {Product} from '@tailspan/core/products/product';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/dialogs/Sheet';
import {ChoiceSquares} from '../../components/forms/ChoiceSquares';
import {Icon} from '../../components/Icon';
import {MarkerIllustration} from '../../components/illustrations/MarkerIllustration';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TARGET_SIZE} from '../../helpers/theme';
import {useAppNavigation} from '../../navigation/hooks';
import {useProducts} from '../../session/queryHooks';
import {setActiveSerial} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import {markerMessages} from '../product-registration/markerMessages';
import {messages} from './messages';

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
  },
  name: {flexShrink: 1},
});

interface ActiveMarkerProps {
  product: Product;
}

/** Shows the marker that the next catch is measured with, and switches it. */
export const ActiveMarker = ({product}: ActiveMarkerProps) => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {data: products = []} = useProducts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = intl.formatMessage(markerMessages[product.model]);
  const sheetTitle = intl.formatMessage(messages.markerSheetTitle);

  const choices = products.map(({model, serial}) => ({
    value: serial,
    label: intl.formatMessage(markerMessages[model]),
    caption: serial,
    illustration: <MarkerIllustration model={model} />,
  }));

  const selectProduct = (serial: string) => {
    dispatch(setActiveSerial(serial));
    setIsSheetOpen(false);
  };

  const openRegistration = () => {
    setIsSheetOpen(false);
    navigation.navigate('ProductRegistration');
  };

  return (
    <>
      <Touchable
        aria-label={intl.formatMessage(messages.activeMarker, {name})}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}>
        <MarkerIllustration model={product.model} height={28} />
        <Text bold color="white" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="down" color="white" size={14} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsSheetOpen(false)}>
          <ChoiceSquares
            label={sheetTitle}
            choices={choices}
            value={product.serial}
            onChange={selectProduct}
          />
          <Button
            variant="secondary"
            icon="plus"
            label={intl.formatMessage(messages.registerAnother)}
            onPress={openRegistration}
          />
        </Sheet>
      )}
    </>
  );
};
