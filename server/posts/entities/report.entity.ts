import type {ReportReason} from '@tailspan/core/posts/report';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('reports')
export class ReportEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  reporterId!: string;

  @Column('uuid')
  anglerId!: string;

  /** Null in a report of an angler, and once the post is deleted. */
  @Column('uuid', {nullable: true})
  postId!: string | null;

  /** The caption at the time of the report; null in a report of an angler. */
  @Column('text', {nullable: true})
  reportedCaption!: string | null;

  @Column('text')
  reason!: ReportReason;

  @Column('text')
  details!: string;

  @Column('boolean')
  isOpen!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
