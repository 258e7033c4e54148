import {Module} from '@nestjs/common';
import {ConsentController} from './consent/consent.controller';
import {ConsentService} from './consent/consent.service';
import {ScienceExportController} from './export/scienceExport.controller';
import {ScienceExportService} from './export/scienceExport.service';
import {RecordsController} from './records/records.controller';
import {RecordsService} from './records/records.service';

@Module({
  controllers: [ConsentController, RecordsController, ScienceExportController],
  providers: [ConsentService, RecordsService, ScienceExportService],
})
export class ScienceModule {}
