import type {FollowStatus} from '@tailspan/core/posts/relationship';
import {Column, Entity, PrimaryColumn} from 'typeorm';

/** Never accepted while either angler blocks the other, so the feed need not read blocks. */
@Entity('follows')
export class FollowEntity {
  @PrimaryColumn('uuid')
  followerId!: string;

  @PrimaryColumn('uuid')
  followeeId!: string;

  @Column('text')
  status!: FollowStatus;

  @Column('timestamptz')
  createdAt!: Date;
}
