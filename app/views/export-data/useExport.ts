import {useEffect, useRef, useState} from 'react';
import {useDevice} from '../../device/useDevice';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAccountContext} from '../../session/hooks';
import {
  downloadExportArchive,
  ZIP_MIME_TYPE,
} from '../../sync/accounts/exportArchive';

type ExportState =
  | {status: 'idle' | 'downloading'}
  | {status: 'ready'; fileName: string}
  | {status: 'failed'; error: unknown};

/** Downloads the archive and opens the share sheet. Leaving the screen cancels the download. */
export const useExport = () => {
  const context = useAccountContext();
  const {share} = useDevice();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const [shareArchive] = useAsyncAction((fileName: string) =>
    share.shareFile(fileName, ZIP_MIME_TYPE),
  );

  const startExport = async () => {
    controller.current?.abort();
    controller.current = new AbortController();
    const {signal} = controller.current;
    setState({status: 'downloading'});
    try {
      const fileName = await downloadExportArchive(context, signal);
      setState({status: 'ready', fileName});
      await shareArchive(fileName);
    } catch (error) {
      if (!signal.aborted) {
        setState({status: 'failed', error});
      }
    }
  };

  const cancelExport = () => {
    controller.current?.abort();
    setState({status: 'idle'});
  };

  return {state, startExport, cancelExport, shareArchive};
};
