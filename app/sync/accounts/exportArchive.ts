import {lightFormat} from 'date-fns/lightFormat';
import type {
  AccountContext,
  AccountResources,
} from '../../session/accountContext';

export const ZIP_MIME_TYPE = 'application/zip';

const getExportDirectory = ({directory}: AccountResources) =>
  `${directory}/export`;

/** Not called right after sharing, because on Android the recipient reads the file after the sheet has closed. */
export const deleteExportArchive = (
  resources: AccountResources,
): Promise<void> =>
  resources.device.files.deletePath(getExportDirectory(resources));

/** Syncs first, so that the archive has this phone's changes. Resolves to the file's name. */
export const downloadExportArchive = async (
  context: AccountContext,
  signal?: AbortSignal,
): Promise<string> => {
  const day = lightFormat(context.clock.now(), 'yyyy-MM-dd');
  const fileName = `${getExportDirectory(context)}/tailspan-${day}.zip`;
  await deleteExportArchive(context);
  await context.sync.syncNow();
  await context.transferClient.downloadFile('/account/export', {
    fileName,
    signal,
  });
  return fileName;
};
