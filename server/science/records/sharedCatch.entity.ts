import {Entity, PrimaryColumn} from 'typeorm';

/** Marks a catch as shared without naming its record. It outlives the record, so a retry cannot restore one. */
@Entity('shared_catches')
export class SharedCatchEntity {
  @PrimaryColumn('uuid')
  catchId!: string;
}
