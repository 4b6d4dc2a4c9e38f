import escapeHtml from 'escape-html';
import { SIGN_IN_LINK_MINUTES } from '../../domain';
import { lightColors as colors } from '../../src/theme/colors';
import { gradients } from '../../src/theme/gradients';
import type { Mail } from './services';

const SUBJECT = 'Your link to sign in to Tallyfork';
const TITLE = 'Your table’s ready';
const HOW = `Open this link on your phone to sign in. It works once, for ${SIGN_IN_LINK_MINUTES} minutes.`;
const IF_UNASKED =
  'Didn’t ask for it? Ignore this email, and don’t pass it on: nobody gets in without the link.';

// Tables and inline styles, which are all that some mail apps draw.
const htmlOf = (to: string, link: string) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${SUBJECT}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${colors.page}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:460px;text-align:center;font:16px/1.45 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:${colors.muted}">
<tr><td bgcolor="${colors.action}" style="padding:36px 24px;border-radius:24px 24px 0 0;background-image:linear-gradient(to right,${gradients.action.join(',')});color:${colors.white}">
<div style="font-size:30px;font-weight:800;letter-spacing:-0.6px">Tallyfork</div>
Everyone votes. Dinner is decided.
</td></tr>
<tr><td bgcolor="${colors.card}" style="padding:32px 24px;border-radius:0 0 24px 24px">
<h1 style="margin:0 0 8px;font-size:24px;letter-spacing:-0.5px;color:${colors.ink}">${TITLE}</h1>
<p style="margin:0 0 24px">${HOW}</p>
<a href="${escapeHtml(link)}" style="display:block;padding:15px;border-radius:12px;background:${colors.action};color:${colors.onAction};font-weight:600;text-decoration:none">Sign in to Tallyfork</a>
<p style="margin:16px 0 0;font-size:14px;word-break:break-word">You’ll be signed in as <b>${escapeHtml(to)}</b>.</p>
</td></tr>
<tr><td style="padding:20px 24px;font-size:13px">${IF_UNASKED}</td></tr>
</table>
</body>
</html>`;

export const signInMail = (to: string, link: string): Mail => ({
  to,
  subject: SUBJECT,
  text: [`${TITLE}.`, HOW, link, IF_UNASKED].join('\n\n'),
  html: htmlOf(to, link),
});
