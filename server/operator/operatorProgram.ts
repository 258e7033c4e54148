import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {Command} from 'commander';
import type {DataSource} from 'typeorm';

export interface OperatorContext {
  /** Connected by the time that an action runs. */
  dataSource: DataSource;
  printLine: (line: string) => void;
}

/** The type of `registerCommands`, which `<feature>/<feature>.commands.ts` exports. An action fails by throwing. */
export type RegisterCommands = (
  program: Command,
  context: OperatorContext,
) => void;

const SERVER_DIRECTORY = path.dirname(__dirname);

const listCommandModulePaths = (): string[] =>
  readdirSync(SERVER_DIRECTORY)
    .map(feature =>
      path.join(
        SERVER_DIRECTORY,
        feature,
        `${feature}.commands${path.extname(__filename)}`,
      ),
    )
    .filter(modulePath => existsSync(modulePath));

export const createOperatorProgram = (context: OperatorContext): Command => {
  const program = new Command('npm run operator --')
    .description('Administers the Tailspan database at DATABASE_URL.')
    .exitOverride();
  for (const modulePath of listCommandModulePaths()) {
    const commandModule: {registerCommands: RegisterCommands} = require(
      modulePath,
    );
    commandModule.registerCommands(program, context);
  }
  return program;
};
