import axios from 'axios';
import {getBaseName} from '../../../app/device/files';
import type {Transfers} from '../../../app/device/transfers';
import type {Disk} from './disk';

const client = axios.create({validateStatus: null});

export const createBrowserTransfers = (disk: Disk): Transfers => ({
  uploadFile: async request => {
    const {url, headers, fileName, signal, onProgress} = request;
    const blob = disk.getBlob(fileName);
    if (!blob) {
      throw new Error(`File ${fileName} does not exist`);
    }
    const form = new FormData();
    for (const [name, value] of Object.entries(request.fields)) {
      form.append(name, value);
    }
    form.append(
      request.fileFieldName,
      new Blob([blob], {type: request.mimeType}),
      getBaseName(fileName),
    );
    const {status, data} = await client.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      onUploadProgress: ({loaded, total = 0}) => onProgress?.(loaded, total),
    });
    return {status, body: data};
  },

  downloadFile: async ({url, headers, fileName, signal, onProgress}) => {
    const {status, data} = await client.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({loaded, total = 0}) => onProgress?.(loaded, total),
    });
    if (status >= 200 && status < 300) {
      await disk.writeBlob(fileName, data);
    }
    return {status};
  },
});
