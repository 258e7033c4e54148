import {isUtf8} from 'node:buffer';
import {readFile, writeFile} from 'node:fs/promises';
import type {Species} from '@tailspan/core/species/species';
import type {EntityManager} from 'typeorm';
import type {RegisterCommands} from '../operator/operatorProgram';
import {formatSpeciesCsv, parseSpeciesCsv} from './csv/speciesCsv';
import {SpeciesEntity} from './species.entity';
import {describeTableChanges, listRemovedCodes} from './speciesChanges';

const INSERT_BATCH_SIZE = 1000;

interface ReplaceOptions {
  allowRemovals?: boolean;
  dryRun?: boolean;
}

const readSpeciesFile = async (filePath: string): Promise<Species[]> => {
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) {
    throw new Error(`${filePath} is not UTF-8 text; save it as "CSV UTF-8"`);
  }
  return parseSpeciesCsv(new TextDecoder().decode(bytes));
};

/** Call in a transaction. Resolves to a description of each change. */
const replaceSpeciesTable = async (
  manager: EntityManager,
  newTable: Species[],
  {allowRemovals, dryRun}: ReplaceOptions,
): Promise<string[]> => {
  // Blocks a second replacement, but no reader.
  await manager.query('LOCK TABLE species IN EXCLUSIVE MODE');
  const oldTable = await manager.find(SpeciesEntity, {order: {code: 'ASC'}});
  const removedCodes = listRemovedCodes(oldTable, newTable);
  if (removedCodes.length > 0 && !allowRemovals) {
    throw new Error(
      `The file lacks ${removedCodes.length} species: ${removedCodes.join(', ')}. Pass --allow-removals to remove them.`,
    );
  }
  const changes = describeTableChanges(oldTable, newTable);
  if (changes.length > 0 && !dryRun) {
    await manager.query('DELETE FROM species');
    await manager.save(SpeciesEntity, newTable, {chunk: INSERT_BATCH_SIZE});
  }
  return changes;
};

export const registerCommands: RegisterCommands = (
  program,
  {dataSource, printLine},
) => {
  const species = program
    .command('species')
    .description('Export or replace the species table');

  species
    .command('export')
    .description('Write the table to a new CSV file')
    .argument('<file>')
    .action(async (filePath: string) => {
      const table = await dataSource.manager.find(SpeciesEntity, {
        order: {code: 'ASC'},
      });
      await writeFile(filePath, formatSpeciesCsv(table), {flag: 'wx'});
      printLine(`Exported ${table.length} species to ${filePath}`);
    });

  species
    .command('replace')
    .description('Replace the whole table from a CSV file, or change nothing')
    .argument('<file>')
    .option('--allow-removals', 'remove the species that the file lacks')
    .option('--dry-run', 'check the file and list the changes only')
    .action(async (filePath: string, options: ReplaceOptions) => {
      const table = await readSpeciesFile(filePath);
      const changes = await dataSource.transaction(manager =>
        replaceSpeciesTable(manager, table, options),
      );
      for (const change of changes) {
        printLine(change);
      }
      printLine(
        `Species: ${table.length}. Changes ${options.dryRun ? 'to apply' : 'applied'}: ${changes.length}`,
      );
    });
};
