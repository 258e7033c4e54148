import type {MediaUrlsService} from '../../media/mediaUrls.service';
import type {PostRow} from '../postQueries';
import type {OpenReport} from './moderation';

const LABEL_WIDTH = 10;
const TERMINAL_CONTROL_PATTERN = /[\p{Control}\p{Bidi_Control}]/gu;

/** Quotes an angler's text so that it cannot control the terminal or forge a line. */
const quoteText = (text: string): string =>
  JSON.stringify(text).replace(
    TERMINAL_CONTROL_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const formatField = (label: string, value: string): string =>
  label.padEnd(LABEL_WIDTH) + value;

export const formatReport = (report: OpenReport): string => {
  const lines = [
    formatField('Report', report.id),
    formatField('Received', report.createdAt.toISOString()),
    formatField(
      'From',
      `${quoteText(report.reporterName)} ${report.reporterId}`,
    ),
    formatField('About', `${quoteText(report.anglerName)} ${report.anglerId}`),
    formatField('Reason', report.reason),
    formatField('Details', quoteText(report.details)),
  ];
  if (report.reportedCaption !== null) {
    lines.push(
      formatField('Post', report.postId ?? 'deleted by its author'),
      formatField('Caption', quoteText(report.reportedCaption)),
    );
  }
  return lines.join('\n');
};

export const formatPost = (
  post: PostRow,
  mediaUrls: MediaUrlsService,
): string =>
  [
    formatField('Author', `${quoteText(post.displayName)} ${post.userId}`),
    formatField('Published', post.createdAt.toISOString()),
    formatField('Takedown', post.takedownReason ?? 'none'),
    formatField('Caption', quoteText(post.caption)),
    ...post.catches.map(({mediaId}) =>
      formatField('Picture', mediaUrls.getSharedUrl(mediaId, 'picture')),
    ),
  ].join('\n');
