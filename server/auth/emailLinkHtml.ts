import {escapeHtml} from '../http/escapeHtml';
import type {Language} from '../http/language.decorator';
import type {EmailLinkPurpose} from './emailLink.entity';
import {EMAIL_LINK_TEXT} from './emailLinkText';

/**
 * Serves as both the email and the page that it opens. It has no script and no
 * redirect, so a mail scanner that follows the link never reaches the app.
 * Styles are inline because mail clients drop style sheets.
 */
export const renderEmailLinkHtml = (
  purpose: EmailLinkPurpose,
  language: Language,
  buttonUrl: string,
): string => {
  const {titles, instruction, validity, buttonLabel} =
    EMAIL_LINK_TEXT[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>${titles[purpose]}</title>
</head>
<body style="margin:0;font:17px/1.5 system-ui,sans-serif">
<div style="padding:16px 24px;background:#000;color:#fff;font-size:20px;font-weight:700">Tailspan</div>
<main style="max-width:440px;margin:0 auto;padding:24px">
<h1 style="font-size:26px;line-height:1.2">${titles[purpose]}</h1>
<p>${instruction}</p>
<p><a href="${escapeHtml(buttonUrl)}" style="display:block;padding:14px;background:#00695f;color:#fff;font-weight:700;text-align:center;text-decoration:none">${buttonLabel}</a></p>
<p style="font-size:15px">${validity}</p>
</main>
</body>
</html>
`;
};
