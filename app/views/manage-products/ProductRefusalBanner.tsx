import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {LocalProduct} from '../../database/tables/products';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {registerProduct} from '../../sync/products/registerProduct';
import {removeProduct} from '../../sync/products/removeProduct';
import {messages} from './messages';

interface ProductRefusalBannerProps {
  product: LocalProduct;
}

export const ProductRefusalBanner = ({
  product: {id, serial, refusal},
}: ProductRefusalBannerProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const isRegistration = refusal?.action === 'register';

  const [retryAction] = useAsyncAction(() =>
    isRegistration
      ? registerProduct(context, serial)
      : removeProduct(context, id),
  );

  if (!refusal) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={intl.formatMessage(
        isRegistration ? messages.registrationRefused : messages.removalRefused,
        {serial},
      )}
      action={{
        label: intl.formatMessage(commonMessages.retry),
        onPress: retryAction,
      }}
    />
  );
};
