import path from 'node:path';

export const getSamplePath = (fileName: string): string =>
  path.join(__dirname, 'pictures', fileName);
