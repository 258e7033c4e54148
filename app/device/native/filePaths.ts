import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

/** A subdirectory, because the documents directory also holds libraries' files. */
export const getAbsolutePath = (name: string) =>
  `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/storage/${name}`;

export const convertPathToUri = (path: string) =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const convertUriToPath = (uri: string) =>
  decodeURIComponent(uri.replace(FILE_SCHEME, ''));
