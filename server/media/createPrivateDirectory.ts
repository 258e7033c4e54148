import fs from 'node:fs/promises';

export const createPrivateDirectory = async (
  directory: string,
): Promise<void> => {
  await fs.mkdir(directory, {recursive: true, mode: 0o700});
};
