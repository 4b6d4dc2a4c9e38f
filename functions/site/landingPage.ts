import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';
import type { Response } from 'express';
import { markShape } from '../../src/components/art/markShape';
import { landingStyle } from './landingStyle';

/** What a link shows when it opens in a browser and not in the app. Every field is plain text. */
export interface LandingPage {
  title: string;
  text: string;
  /** Shown large, for typing into the app. */
  code?: string;
  button?: { label: string; url: string };
  footnote?: string;
}

const styleHash = createHash('sha256').update(landingStyle).digest('base64');

// The address of such a page is a secret, so it is neither kept, listed nor passed on.
const headers = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${styleHash}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const element = (tag: string, text: string | undefined) =>
  text ? `<${tag}>${escapeHtml(text)}</${tag}>` : '';

const htmlOf = ({ title, text, code, button, footnote }: LandingPage) =>
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="Tallyfork">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(text)}">
${element('title', `${title} · Tallyfork`)}
<style>${landingStyle}</style>
</head>
<body>
<header>
<svg aria-hidden="true" width="56" height="56" viewBox="0 0 ${markShape.side} ${markShape.side}" stroke-width="${markShape.strokeWidth}"><path d="${markShape.path}"/></svg>
Tallyfork
</header>
<main>
${element('h1', title)}
${element('p', text)}
${element('strong', code)}
${button ? `<a href="${escapeHtml(button.url)}">${escapeHtml(button.label)}</a>` : ''}
${element('small', footnote)}
</main>
</body>
</html>`;

export function sendLandingPage(response: Response, page: LandingPage) {
  response.set(headers).type('html').send(htmlOf(page));
}
