import {escapeHtml} from '../../server/http/escapeHtml';
import type {InboxMessage} from './inbox';

const MAX_SHOWN_COUNT = 50;

const renderText = (text: string): string =>
  escapeHtml(text).replace(
    /https?:\/\/\S+/g,
    url => `<a href="${url}" target="_blank">${url}</a>`,
  );

const renderMessage = ({to, subject, text}: InboxMessage): string =>
  `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)}</small><p>${renderText(text.trim())}</p></article>`;

export const renderInboxPage = (messages: InboxMessage[]): string => {
  const newestFirst = messages.slice(-MAX_SHOWN_COUNT).reverse();
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="2">
<title>Tailspan development inbox</title>
<style>
  body { max-width: 640px; margin: 0 auto; padding: 16px; font: 16px/1.4 system-ui, sans-serif; }
  article { padding: 12px 0; border-top: 1px solid #8886; }
  h2 { margin: 0; font-size: 17px; }
  p { margin: 8px 0 0; white-space: pre-wrap; overflow-wrap: anywhere; }
</style>
<h1>Inbox</h1>
${newestFirst.map(renderMessage).join('\n') || '<p>Every message that the server sends appears here.</p>'}
</html>`;
};
