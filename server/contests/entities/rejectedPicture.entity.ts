import {Column, Entity, PrimaryColumn} from 'typeorm';

/** References no catch or account, so that deleting either does not lift the rejection. */
@Entity('contest_rejected_pictures')
export class RejectedPictureEntity {
  @PrimaryColumn('uuid')
  contestId!: string;

  @PrimaryColumn('bit varying')
  pictureHash!: string;

  @Column('bit varying')
  fishHash!: string;
}
