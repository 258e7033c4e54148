import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('science_organizations')
export class OrganizationEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** Unique in any case. */
  @Column('text')
  name!: string;

  @Column('text')
  contactEmail!: string;

  /** What the operator checked, and what the records are for. */
  @Column('text')
  vettingNote!: string;

  @Column('timestamptz')
  vettedAt!: Date;

  /** Null before a key is issued and after it is revoked. */
  @Column('text', {nullable: true})
  keyHash!: string | null;

  @Column('timestamptz', {nullable: true})
  keyChangedAt!: Date | null;
}
