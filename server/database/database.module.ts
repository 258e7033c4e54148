import {Global, Module, type OnApplicationShutdown} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {SETTINGS, type Settings} from '../settings/settings';
import {createDataSource} from './dataSource';
import {migrateDatabase} from './migrateDatabase';

const openDatabase = async (settings: Settings): Promise<DataSource> => {
  const dataSource = await createDataSource(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
  ).initialize();
  await migrateDatabase(dataSource, settings.DATABASE_URL);
  return dataSource;
};

@Global()
@Module({
  providers: [
    {provide: DataSource, useFactory: openDatabase, inject: [SETTINGS]},
  ],
  exports: [DataSource],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly dataSource: DataSource) {}

  onApplicationShutdown(): Promise<void> {
    return this.dataSource.destroy();
  }
}
