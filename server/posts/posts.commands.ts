import {idSchema} from '@tailspan/core/api/fields';
import {InvalidArgumentError} from 'commander';
import {MediaUrlsService} from '../media/mediaUrls.service';
import type {RegisterCommands} from '../operator/operatorProgram';
import {readSettings} from '../settings/settings';
import {findPostRow} from './postQueries';
import {
  closePostReports,
  dismissReport,
  listOpenReports,
  setTakedownReason,
} from './reports/moderation';
import {formatPost, formatReport} from './reports/moderationText';

const MAX_REASON_LENGTH = 200;

const parseId = (text: string): string => {
  if (!idSchema.isValidSync(text)) {
    throw new InvalidArgumentError('Expected a UUID.');
  }
  return text;
};

const parseReason = (text: string): string => {
  const reason = text.trim();
  if (reason === '' || reason.length > MAX_REASON_LENGTH) {
    throw new InvalidArgumentError(
      `Expected 1 to ${MAX_REASON_LENGTH} characters.`,
    );
  }
  return reason;
};

const registerReportCommands: RegisterCommands = (
  program,
  {dataSource, printLine},
) => {
  const reports = program
    .command('reports')
    .description('Review the reports of posts and anglers');

  reports
    .command('list')
    .description('List the open reports, oldest first')
    .action(async () => {
      const openReports = await listOpenReports(dataSource.manager);
      for (const report of openReports) {
        printLine(`${formatReport(report)}\n`);
      }
      printLine(`Open reports: ${openReports.length}`);
    });

  reports
    .command('dismiss')
    .description('Close a report without taking anything down')
    .argument('<report-id>', 'from `reports list`', parseId)
    .action(async (reportId: string) => {
      await dismissReport(dataSource.manager, reportId);
      printLine('Report dismissed.');
    });
};

const registerPostCommands: RegisterCommands = (
  program,
  {dataSource, printLine},
) => {
  const posts = program
    .command('posts')
    .description('Inspect, take down or restore a post');
  const addPostCommand = (name: string) =>
    posts.command(name).argument('<post-id>', 'from `reports list`', parseId);

  addPostCommand('show')
    .description(
      "Print a post with its pictures' URLs; needs the server's settings",
    )
    .action(async (postId: string) => {
      const mediaUrls = new MediaUrlsService(readSettings(process.env));
      const post = await findPostRow(dataSource.manager, postId);
      if (!post) {
        throw new Error(`No post has the id ${postId}`);
      }
      printLine(formatPost(post, mediaUrls));
    });

  addPostCommand('take-down')
    .description('Hide a post from all but its author, and close its reports')
    .requiredOption('--reason <text>', 'shown to the author', parseReason)
    .action(async (postId: string, {reason}: {reason: string}) => {
      const closedCount = await dataSource.transaction(async manager => {
        await setTakedownReason(manager, postId, reason);
        return closePostReports(manager, postId);
      });
      printLine(`Post taken down. Reports closed: ${closedCount}`);
    });

  addPostCommand('restore')
    .description('Undo a takedown')
    .action(async (postId: string) => {
      await setTakedownReason(dataSource.manager, postId, null);
      printLine('Post restored.');
    });
};

export const registerCommands: RegisterCommands = (program, context) => {
  registerReportCommands(program, context);
  registerPostCommands(program, context);
};
