import {Column, Entity, PrimaryColumn} from 'typeorm';

/** Both hashes are keyed with SECRET_KEY, because numbers and codes are few enough to enumerate. */
@Entity('phone_codes')
export class PhoneCodeEntity {
  /** Covers the number and what the code is for, so a scope has one code at a time. */
  @PrimaryColumn('text')
  scopeHash!: string;

  /** Null for a sign-in by a number that no account has. */
  @Column('uuid', {nullable: true})
  userId!: string | null;

  @Column('text')
  codeHash!: string;

  @Column('smallint')
  failureCount!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
