import {getBarPdfPath} from '@tailspan/core/products/product';
import {useIntl} from 'react-intl';
import {useDevice} from '../../device/useDevice';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAccountContext} from '../../session/hooks';

/** Downloads the printable bar for a serial and opens the share sheet, which can print it. */
export const useShareBarPdf = () => {
  const {directory, transferClient} = useAccountContext();
  const {locale} = useIntl();
  const {share} = useDevice();

  return useAsyncAction(async (serial: string) => {
    const fileName = `${directory}/markers/tailspan-${serial}.pdf`;
    await transferClient.downloadFile(getBarPdfPath(serial), {
      fileName,
      headers: {'Accept-Language': locale},
    });
    await share.shareFile(fileName, 'application/pdf');
  });
};
