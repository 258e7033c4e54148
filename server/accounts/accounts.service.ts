import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {Account, AccountEdit} from '@tailspan/core/accounts/account';
import {DataSource} from 'typeorm';
import {indexById} from '../database/indexById';
import {lockUser} from '../sync/changeLog';
import {SyncService} from '../sync/sync.service';
import {getAccount, recordAccountChange} from './accountQueries';
import {UserEntity} from './user.entity';

@Injectable()
export class AccountsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sync: SyncService,
  ) {}

  onModuleInit(): void {
    this.sync.registerLoader('account', async userId =>
      indexById([await this.getAccount(userId)]),
    );
  }

  getAccount(userId: string): Promise<Account> {
    return getAccount(this.dataSource.manager, userId);
  }

  editAccount(userId: string, edit: AccountEdit): Promise<Account> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      if (Object.keys(edit).length > 0) {
        await manager.update(UserEntity, {id: userId}, edit);
        await recordAccountChange(manager, userId);
      }
      return getAccount(manager, userId);
    });
  }
}
