import {useDevice} from '../device/useDevice';

export const useFileUri = (fileName: string | null): string | null => {
  const {files} = useDevice();
  return fileName && files.getUri(fileName);
};
