import {Injectable} from '@nestjs/common';
import type {CatchErrorCode} from '@tailspan/core/catches/catch';
import type {ExportQuery} from '@tailspan/core/science/exportQuery';
import type {Species} from '@tailspan/core/species/species';
import {DataSource} from 'typeorm';
import type {CsvRow} from '../../csv/csvWriter';
import {ApiException} from '../../http/api.exception';
import {SpeciesEntity} from '../../species/species.entity';
import {toDarwinCoreRow} from './darwinCore';
import {readRecordPages, type RecordFilter} from './recordPages';

/** Throws for an unknown name, because an empty export would read as "no such fish were caught". */
const resolveSpeciesCodes = (
  speciesTable: Species[],
  name: string,
): string[] => {
  const matches = speciesTable.filter(({code, scientificName, commonName}) =>
    [code, scientificName, commonName].some(
      alias => alias.toLowerCase() === name.toLowerCase(),
    ),
  );
  if (matches.length === 0) {
    throw new ApiException<CatchErrorCode>(
      422,
      'species_not_found',
      `species "${name}" is not in the species table`,
    );
  }
  return matches.map(({code}) => code);
};

@Injectable()
export class ScienceExportService {
  constructor(private readonly dataSource: DataSource) {}

  /** Rejects an invalid query before any row is read. */
  async openRows({
    species: speciesList = '',
    ...filter
  }: ExportQuery): Promise<AsyncIterable<CsvRow>> {
    const speciesTable = await this.dataSource.manager.find(SpeciesEntity);
    const speciesCodes = speciesList
      .split(',')
      .map(name => name.trim())
      .filter(name => name !== '')
      .flatMap(name => resolveSpeciesCodes(speciesTable, name));
    return this.readRows(speciesTable, {...filter, speciesCodes});
  }

  private async *readRows(
    speciesTable: Species[],
    filter: RecordFilter,
  ): AsyncGenerator<CsvRow> {
    const speciesByCode = new Map(
      speciesTable.map(species => [species.code, species]),
    );
    for await (const page of readRecordPages(this.dataSource.manager, filter)) {
      for (const record of page) {
        yield toDarwinCoreRow(record, speciesByCode.get(record.speciesCode));
      }
    }
  }
}
