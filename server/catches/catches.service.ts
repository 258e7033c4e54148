import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {Page, PageQuery} from '@tailspan/core/api/paging';
import type {Catch, CatchErrorCode} from '@tailspan/core/catches/catch';
import {getEditedFields} from '@tailspan/core/catches/catchRules';
import type {CatchEdit} from '@tailspan/core/catches/catchSchemas';
import {Any, DataSource, type EntityManager} from 'typeorm';
import {indexById} from '../database/indexById';
import {findTimePage} from '../database/timePaging';
import {ApiException} from '../http/api.exception';
import {MediaUrlsService} from '../media/mediaUrls.service';
import {SpeciesEntity} from '../species/species.entity';
import {lockUser, recordChange} from '../sync/changeLog';
import {SyncService} from '../sync/sync.service';
import {CatchEntity} from './catch.entity';
import {CatchLifecycleService} from './catchLifecycle.service';
import {getOwnCatch, updateCatch} from './catchQueries';
import {toCatchResponse} from './catchResponse';
import {CatchTombstoneEntity} from './catchTombstone.entity';
import {CatchWeatherService} from './catchWeather.service';
import {scheduleMediaRemoval} from './mediaRemoval';

const getSpecies = async (
  manager: EntityManager,
  code: string,
): Promise<SpeciesEntity> => {
  const species = await manager.findOneBy(SpeciesEntity, {code});
  if (!species) {
    throw new ApiException<CatchErrorCode>(
      422,
      'species_not_found',
      'This species is not in the species table',
    );
  }
  return species;
};

@Injectable()
export class CatchesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mediaUrls: MediaUrlsService,
    private readonly lifecycle: CatchLifecycleService,
    private readonly catchWeather: CatchWeatherService,
    private readonly sync: SyncService,
  ) {}

  onModuleInit(): void {
    this.sync.registerLoader('catch', async (userId, ids) => {
      const rows = await this.dataSource.manager.findBy(CatchEntity, {
        userId,
        id: Any(ids),
      });
      return indexById(rows.map(row => toCatchResponse(row, this.mediaUrls)));
    });
  }

  async getCatch(userId: string, id: string): Promise<Catch> {
    const row = await getOwnCatch(this.dataSource.manager, userId, id);
    return toCatchResponse(row, this.mediaUrls);
  }

  listCatches(userId: string, query: PageQuery): Promise<Page<Catch>> {
    return findTimePage(
      this.dataSource.createQueryBuilder(CatchEntity, 'fish').where({userId}),
      'capturedAt',
      query,
      row => toCatchResponse(row, this.mediaUrls),
    );
  }

  /** A failed catch ignores edits, because the server keeps nothing private of one. */
  async editCatch(userId: string, id: string, edit: CatchEdit): Promise<Catch> {
    const editedRow = await this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const row = await getOwnCatch(manager, userId, id);
      return row.status === 'failed' || Object.keys(edit).length === 0
        ? row
        : this.applyEdit(manager, row, edit);
    });
    return toCatchResponse(editedRow, this.mediaUrls);
  }

  /** Leaves a tombstone even for an unknown id, whose upload may still be in flight. */
  deleteCatch(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const row = await manager.findOneBy(CatchEntity, {id, userId});
      if (row) {
        await this.lifecycle.notifyListeners('deleting', manager, row);
        await manager.delete(CatchEntity, {id});
      }
      if (row?.mediaId) {
        await scheduleMediaRemoval(manager, row.mediaId);
      }
      await manager.save(CatchTombstoneEntity, {userId, catchId: id});
      await recordChange(manager, userId, 'catch', id);
    });
  }

  private async applyEdit(
    manager: EntityManager,
    row: CatchEntity,
    edit: CatchEdit,
  ): Promise<CatchEntity> {
    const species = edit.speciesCode
      ? await getSpecies(manager, edit.speciesCode)
      : null;
    const fields = getEditedFields(row, edit, () => species?.girthRatio);
    const editedRow = await updateCatch(manager, row, fields);
    if (editedRow.speciesCode !== row.speciesCode) {
      await this.lifecycle.notifyListeners('speciesEdited', manager, editedRow);
    }
    // Capture does not wait for GPS, so the first location can arrive as an edit.
    if (edit.lat !== undefined) {
      await this.catchWeather.scheduleLookup(manager, editedRow);
    }
    return editedRow;
  }
}
