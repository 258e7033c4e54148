import 'reflect-metadata';
import {CommanderError} from 'commander';
import {createDataSource} from '../database/dataSource';
import {readSomeSettings} from '../settings/settings';
import {createOperatorProgram} from './operatorProgram';

const POOL_SIZE = 2;

const runOperatorCommand = async (): Promise<void> => {
  const {DATABASE_URL} = readSomeSettings(process.env, ['DATABASE_URL']);
  const dataSource = createDataSource(DATABASE_URL, POOL_SIZE);
  try {
    await createOperatorProgram({dataSource, printLine: console.log})
      .hook('preAction', async () => {
        await dataSource.initialize();
      })
      .parseAsync();
  } finally {
    if (dataSource.isInitialized) {
      await dataSource.destroy();
    }
  }
};

runOperatorCommand().catch(error => {
  if (error instanceof CommanderError) {
    // Commander has already printed its help or its message.
    process.exitCode = error.exitCode;
  } else {
    console.error(error.message);
    process.exitCode = 1;
  }
});
