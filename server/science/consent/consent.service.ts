import {Injectable, type OnModuleInit} from '@nestjs/common';
import {
  applyConsentChoice,
  type ConsentChoice,
  type ScienceConsent,
} from '@tailspan/core/science/consent';
import {DataSource} from 'typeorm';
import {lockUser, recordChange} from '../../sync/changeLog';
import {SyncService} from '../../sync/sync.service';
import {ConsentEntity} from './consent.entity';
import {getConsent} from './consentQueries';

@Injectable()
export class ConsentService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sync: SyncService,
  ) {}

  onModuleInit(): void {
    this.sync.registerLoader(
      'consent',
      async userId => new Map([[userId, await this.getConsent(userId)]]),
    );
  }

  getConsent(userId: string): Promise<ScienceConsent> {
    return getConsent(this.dataSource.manager, userId);
  }

  setConsent(userId: string, choice: ConsentChoice): Promise<ScienceConsent> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const previous = await getConsent(manager, userId);
      const consent = applyConsentChoice(previous, choice, Date.now());
      if (consent.granted !== previous.granted) {
        await manager.upsert(ConsentEntity, {userId, ...consent}, ['userId']);
        await recordChange(manager, userId, 'consent', userId);
      }
      return consent;
    });
  }
}
