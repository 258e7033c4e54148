import type {UnitSystem} from '@tailspan/core/units/unitSystem';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', {nullable: true})
  displayName!: string | null;

  /** In E.164 form. */
  @Column('text', {nullable: true})
  phone!: string | null;

  @Column('text')
  units!: UnitSystem;

  @Column('timestamptz')
  createdAt!: Date;
}
