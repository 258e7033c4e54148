import {Column, Entity, PrimaryColumn} from 'typeorm';

/** An angler who has never granted consent has no row. */
@Entity('science_consents')
export class ConsentEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @Column('boolean')
  granted!: boolean;

  @Column('timestamptz', {nullable: true})
  grantedAt!: Date | null;

  @Column('timestamptz', {nullable: true})
  withdrawnAt!: Date | null;
}
