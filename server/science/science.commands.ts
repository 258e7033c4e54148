import {emailSchema} from '@tailspan/core/api/fields';
import {InvalidArgumentError} from 'commander';
import type {RegisterCommands} from '../operator/operatorProgram';
import type {OrganizationEntity} from './organizations/organization.entity';
import {
  issueOrganizationKey,
  listOrganizations,
  revokeOrganizationKey,
  vetOrganization,
} from './organizations/organizationQueries';

interface VettingOptions {
  contact: string;
  note: string;
}

const parseText = (text: string): string => {
  const cleanText = text.replace(/\s+/g, ' ').trim();
  if (cleanText === '') {
    throw new InvalidArgumentError('Expected non-empty text.');
  }
  return cleanText;
};

const parseEmail = (text: string): string => {
  if (!emailSchema.isValidSync(text)) {
    throw new InvalidArgumentError('Expected an email address.');
  }
  return emailSchema.cast(text);
};

const formatKeyStatus = ({
  keyHash,
  keyChangedAt,
}: OrganizationEntity): string => {
  if (keyChangedAt === null) {
    return 'never issued';
  }
  return `${keyHash ? 'issued' : 'revoked'} ${keyChangedAt.toISOString()}`;
};

const formatOrganization = (organization: OrganizationEntity): string =>
  [
    `${organization.name} <${organization.contactEmail}>`,
    `  Vetted ${organization.vettedAt.toISOString()}: ${organization.vettingNote}`,
    `  Key ${formatKeyStatus(organization)}`,
  ].join('\n');

export const registerCommands: RegisterCommands = (
  program,
  {dataSource: {manager}, printLine},
) => {
  const group = program
    .command('organizations')
    .description('Control which organizations can export science records');
  const addNamedCommand = (commandName: string) =>
    group
      .command(commandName)
      .argument('<name>', "the organization's name, in any case", parseText);

  addNamedCommand('vet')
    .description('Record that an organization has been vetted')
    .requiredOption(
      '--contact <email>',
      'who is responsible for the key',
      parseEmail,
    )
    .requiredOption(
      '--note <text>',
      'what was checked, and what the records are for',
      parseText,
    )
    .action(async (name: string, {contact, note}: VettingOptions) => {
      await vetOrganization(manager, {
        name,
        contactEmail: contact,
        vettingNote: note,
      });
      printLine('Organization vetted. It has no access until `issue-key`.');
    });

  addNamedCommand('issue-key')
    .description('Print a new key, which replaces any earlier one')
    .action(async (name: string) => {
      const key = await issueOrganizationKey(manager, name);
      printLine('Key issued. It cannot be shown again:');
      printLine(key);
    });

  addNamedCommand('revoke-key')
    .description("End an organization's access")
    .action(async (name: string) => {
      await revokeOrganizationKey(manager, name);
      printLine('Key revoked.');
    });

  group
    .command('list')
    .description('List the vetted organizations and the status of their keys')
    .action(async () => {
      const organizations = await listOrganizations(manager);
      for (const organization of organizations) {
        printLine(formatOrganization(organization));
      }
      printLine(`Organizations: ${organizations.length}`);
    });
};
