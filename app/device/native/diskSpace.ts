import ReactNativeBlobUtil from 'react-native-blob-util';
import {DiskFullError} from '../files';

// Both systems refuse an app's writes while they still report some free space.
const FULL_DISK_FREE_BYTES = 200_000_000;

export const getFreeBytes = async () => {
  // iOS reports `free` as a number, and Android `internal_free` as a string.
  const usage = await ReactNativeBlobUtil.fs.df();
  return Number(usage.free ?? usage.internal_free);
};

/**
 * Rethrows a write error, as a DiskFullError if the disk is full. The libraries
 * have no error code for a full disk, and iOS localizes its error messages.
 */
export const rethrowWriteError = async (error: unknown): Promise<never> => {
  const freeBytes = await getFreeBytes();
  if (freeBytes < FULL_DISK_FREE_BYTES) {
    throw new DiskFullError(
      `Write failed with ${freeBytes} bytes free: ${error}`,
    );
  }
  throw error;
};
