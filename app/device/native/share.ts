import NativeShare from 'react-native-share';
import type {Share} from '../share';
import {nativeFiles} from './files';

export const nativeShare: Share = {
  shareText: async message => {
    await NativeShare.open({message, failOnCancel: false});
  },
  shareFile: async (fileName, mimeType) => {
    await NativeShare.open({
      url: nativeFiles.getUri(fileName),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
