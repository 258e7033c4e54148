import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {parse} from 'csv-parse/sync';
import StreamZip from 'node-stream-zip';
import {getSuccessBody, type TestAngler} from '../server/testAngler';

export interface ExportContents {
  /** By entry name. */
  files: Record<string, Buffer>;
  catchRows: Array<Record<string, string>>;
}

export const readExport = async (filePath: string): Promise<ExportContents> => {
  const zip = new StreamZip.async({file: filePath});
  const files: ExportContents['files'] = {};
  for (const name of Object.keys(await zip.entries())) {
    files[name] = await zip.entryData(name);
  }
  await zip.close();
  return {
    files,
    catchRows: parse(files['catches.csv'], {bom: true, columns: true}),
  };
};

export const downloadExport = async ({
  api,
}: TestAngler): Promise<ExportContents> => {
  const response = await api.get<Buffer>('/account/export', {
    responseType: 'arraybuffer',
  });
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tailspan-export-'));
  const filePath = path.join(directory, 'export.zip');
  try {
    await writeFile(filePath, getSuccessBody(response));
    return await readExport(filePath);
  } finally {
    await rm(directory, {recursive: true});
  }
};
