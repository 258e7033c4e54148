import {getBaseName} from '../../../app/device/files';
import type {Share} from '../../../app/device/share';
import type {Disk} from './disk';
import {showSystemDialog} from './systemDialog';

export const createBrowserShare = (disk: Disk): Share => ({
  shareText: async text =>
    showSystemDialog({
      title: 'Share sheet',
      text,
      action: {
        label: 'Copy',
        onPress: () => navigator.clipboard.writeText(text),
      },
    }),
  shareFile: async fileName => {
    const link = document.createElement('a');
    link.href = disk.getUri(fileName);
    link.download = getBaseName(fileName);
    link.click();
  },
});
