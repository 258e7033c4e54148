import {useIntl} from 'react-intl';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {RemovableRow} from '../../components/rows/RemovableRow';
import type {LocalProduct} from '../../database/tables/products';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {removeProduct} from '../../sync/products/removeProduct';
import {markerMessages} from '../product-registration/markerMessages';
import {messages} from './messages';
import {ProductActions} from './ProductActions';
import {ProductRefusalBanner} from './ProductRefusalBanner';

interface ProductRowProps {
  product: LocalProduct;
  isActive: boolean;
}

export const ProductRow = ({product, isActive}: ProductRowProps) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const context = useAccountContext();
  const name = intl.formatMessage(markerMessages[product.model]);
  const {serial} = product;

  const [confirmRemoval] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.removeTitle),
      message: intl.formatMessage(messages.removeMessage, {name, serial}),
      confirmLabel: intl.formatMessage(commonMessages.remove),
      destructive: true,
    });
    if (isConfirmed) {
      await removeProduct(context, product.id);
    }
  });

  return (
    <>
      <RemovableRow
        label={name}
        description={serial}
        accessory={<ProductActions product={product} isActive={isActive} />}
        onRemove={confirmRemoval}
      />
      <ProductRefusalBanner product={product} />
    </>
  );
};
