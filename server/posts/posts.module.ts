import {Module} from '@nestjs/common';
import {PostsController} from './posts.controller';
import {PostsService} from './posts.service';
import {RelationshipsController} from './relationships/relationships.controller';
import {RelationshipsService} from './relationships/relationships.service';
import {ReportsController} from './reports/reports.controller';
import {ReportsService} from './reports/reports.service';

@Module({
  controllers: [PostsController, RelationshipsController, ReportsController],
  providers: [PostsService, RelationshipsService, ReportsService],
})
export class PostsModule {}
