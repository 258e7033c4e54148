import {Column, Entity, PrimaryColumn} from 'typeorm';

/** Also the path of the app link: `tailspan://<purpose>?token=…`. */
export const EMAIL_LINK_PURPOSES = ['sign-in', 'link-email'] as const;
export type EmailLinkPurpose = (typeof EMAIL_LINK_PURPOSES)[number];

@Entity('email_links')
export class EmailLinkEntity {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('text')
  purpose!: EmailLinkPurpose;

  @Column('text')
  email!: string;

  /** The account that asked to add the email; null for a sign-in. */
  @Column('uuid', {nullable: true})
  userId!: string | null;

  @Column('timestamptz')
  expiresAt!: Date;
}
