import {Entity, PrimaryColumn} from 'typeorm';

/** An angler whom the organizer removed, and who cannot join again. */
@Entity('contest_removals')
export class RemovalEntity {
  @PrimaryColumn('uuid')
  contestId!: string;

  @PrimaryColumn('uuid')
  userId!: string;
}
