import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {Screen} from '../../components/Screen';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useAppNavigation} from '../../navigation/hooks';
import {useProducts} from '../../session/queryHooks';
import {useActiveProduct} from '../capture/useActiveProduct';
import {HowToGuide} from '../product-registration/HowToGuide';
import {MarkerGuide} from './MarkerGuide';
import {messages} from './messages';
import {ProductRow} from './ProductRow';

export const ManageProducts = () => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const navigation = useAppNavigation();
  const {data: products, error} = useProducts();
  const activeProduct = useActiveProduct();

  const footer = (
    <Button
      icon="plus"
      label={intl.formatMessage(messages.register)}
      onPress={() => navigation.navigate('ProductRegistration')}
    />
  );

  return (
    <Screen footer={footer}>
      <Section
        title={intl.formatMessage(messages.markers)}
        description={
          products?.length === 0
            ? intl.formatMessage(messages.noMarkers)
            : undefined
        }>
        {error ? <Banner tone="error" message={formatError(error)} /> : null}
        {products?.map(product => (
          <ProductRow
            key={product.id}
            product={product}
            isActive={product.id === activeProduct?.id}
          />
        ))}
      </Section>
      <HowToGuide />
      <MarkerGuide />
    </Screen>
  );
};
