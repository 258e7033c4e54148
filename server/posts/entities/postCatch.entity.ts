import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('post_catches')
export class PostCatchEntity {
  @PrimaryColumn('uuid')
  postId!: string;

  @PrimaryColumn('uuid')
  catchId!: string;

  /** Orders the catches of a post; a deleted catch leaves a gap. */
  @Column('smallint')
  slideIndex!: number;
}
