import {Entity, PrimaryColumn} from 'typeorm';

/** Keeps a delayed repeat of the request from publishing a deleted post again. */
@Entity('post_tombstones')
export class PostTombstoneEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  postId!: string;
}
