import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreatePosts1799400000300 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE posts (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        caption text NOT NULL,
        takedown_reason text,
        created_at timestamptz(3) NOT NULL DEFAULT now()
      );
      -- Covers the feed's scan of each followed angler.
      CREATE INDEX ON posts (user_id, created_at, id) INCLUDE (takedown_reason);

      CREATE TABLE post_catches (
        post_id uuid REFERENCES posts ON DELETE CASCADE,
        catch_id uuid REFERENCES catches ON DELETE CASCADE,
        slide_index smallint NOT NULL,
        PRIMARY KEY (post_id, catch_id)
      );
      CREATE INDEX ON post_catches (catch_id);

      CREATE TABLE post_tombstones (
        user_id uuid REFERENCES users ON DELETE CASCADE,
        post_id uuid,
        PRIMARY KEY (user_id, post_id)
      );

      CREATE TABLE follows (
        follower_id uuid REFERENCES users ON DELETE CASCADE,
        followee_id uuid REFERENCES users ON DELETE CASCADE,
        status text NOT NULL CHECK (status IN ('requested', 'accepted')),
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        PRIMARY KEY (follower_id, followee_id),
        CHECK (follower_id <> followee_id)
      );
      CREATE INDEX ON follows (followee_id, status);

      CREATE TABLE blocks (
        blocker_id uuid REFERENCES users ON DELETE CASCADE,
        blocked_id uuid REFERENCES users ON DELETE CASCADE,
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        PRIMARY KEY (blocker_id, blocked_id),
        CHECK (blocker_id <> blocked_id)
      );
      CREATE INDEX ON blocks (blocked_id);

      CREATE TABLE reports (
        id uuid PRIMARY KEY,
        reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        angler_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        -- An author cannot erase a report by deleting the post.
        post_id uuid REFERENCES posts ON DELETE SET NULL,
        reported_caption text,
        reason text NOT NULL,
        details text NOT NULL,
        is_open boolean NOT NULL DEFAULT true,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON reports (reporter_id);
      CREATE INDEX ON reports (angler_id);
      CREATE INDEX ON reports (post_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE reports, blocks, follows, post_tombstones, post_catches, posts',
    );
  }
}
