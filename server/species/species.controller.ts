import {Controller, Get} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {SpeciesTable} from '@tailspan/core/species/species';
import {DataSource} from 'typeorm';
import {SpeciesEntity} from './species.entity';
import {getSpeciesVersion} from './speciesQueries';

@Controller('species')
export class SpeciesController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @ApiOperation({summary: 'Get the species table'})
  async getSpeciesTable(): Promise<SpeciesTable> {
    const {manager} = this.dataSource;
    // Read first: a replacement between the two reads then causes a reload, not a stale table.
    const version = await getSpeciesVersion(manager);
    const species = await manager.find(SpeciesEntity, {
      order: {commonName: 'ASC'},
    });
    return {version, species};
  }
}
